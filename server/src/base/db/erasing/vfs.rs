//! SQLite's default file system with one change: a page goes into a database file with its gap
//! zeroed. Logs and journals, whose pages carry checksums, are written as they are.

#![expect(unsafe_code, reason = "SQLite offers its file systems only as C tables of functions")]

use std::{
    ffi::{CStr, c_char, c_int, c_void},
    ptr, slice,
    sync::Once,
};

use rusqlite::ffi::{
    SQLITE_IOERR_WRITE, SQLITE_OK, SQLITE_OPEN_MAIN_DB, sqlite3_file, sqlite3_io_methods,
    sqlite3_vfs, sqlite3_vfs_find, sqlite3_vfs_register,
};

use super::page_gap::gap;

const NAME: &CStr = c"erasing";

/// A changed copy of one of SQLite's tables. It comes first, so a pointer to it is one to both.
#[repr(C)]
struct Patched<Table> {
    copy: Table,
    original: *const Table,
}

/// Registers the file system on first use.
pub fn name() -> &'static CStr {
    static REGISTERED: Once = Once::new();
    // SAFETY: the default file system is a static of SQLite's, and the copy is never freed.
    REGISTERED.call_once(|| unsafe {
        let original = sqlite3_vfs_find(ptr::null());
        let mut copy = *original.as_ref().expect("SQLite has a default file system");
        copy.zName = NAME.as_ptr();
        copy.xOpen = Some(open);
        copy.szOsFile = (methods_offset(&copy) + size_of::<Patched<sqlite3_io_methods>>()) as c_int;
        sqlite3_vfs_register(Box::into_raw(Box::new(Patched { copy, original })).cast(), 0);
    });
    NAME
}

/// A file's patched methods lie just past what the default file system keeps for it.
fn methods_offset(original: &sqlite3_vfs) -> usize {
    (original.szOsFile as usize).next_multiple_of(align_of::<Patched<sqlite3_io_methods>>())
}

unsafe extern "C" fn open(
    vfs: *mut sqlite3_vfs,
    path: *const c_char,
    file: *mut sqlite3_file,
    flags: c_int,
    flags_out: *mut c_int,
) -> c_int {
    // SAFETY: `vfs` is the `Patched` that `name` registered. So `file` has its `szOsFile` bytes,
    // which SQLite aligns to 8 and keeps in place until the file has been closed.
    unsafe {
        let default = (*vfs.cast::<Patched<sqlite3_vfs>>()).original;
        let open = (*default).xOpen.expect("every file system can open");
        let outcome = open(default.cast_mut(), path, file, flags, flags_out);
        if outcome == SQLITE_OK && flags & SQLITE_OPEN_MAIN_DB != 0 {
            let original = (*file).pMethods;
            let copy = sqlite3_io_methods { xWrite: Some(write), ..*original };
            let patched = file.byte_add(methods_offset(&*default)).cast::<Patched<_>>();
            patched.write(Patched { copy, original });
            (*file).pMethods = patched.cast();
        }
        outcome
    }
}

unsafe extern "C" fn write(
    file: *mut sqlite3_file,
    bytes: *const c_void,
    length: c_int,
    offset: i64,
) -> c_int {
    // SAFETY: SQLite passes `length` readable bytes. They are its own, so a copy is changed.
    let mut page = unsafe { slice::from_raw_parts(bytes.cast::<u8>(), length as usize) }.to_vec();
    if let Some(gap) = gap(&page, offset as u64) {
        page[gap].fill(0);
    }
    // SAFETY: only `open` installs this function, and it points `pMethods` at a `Patched`.
    unsafe {
        let original = (*(*file).pMethods.cast::<Patched<sqlite3_io_methods>>()).original;
        let write = (*original).xWrite;
        write.map_or(SQLITE_IOERR_WRITE, |write| write(file, page.as_ptr().cast(), length, offset))
    }
}
