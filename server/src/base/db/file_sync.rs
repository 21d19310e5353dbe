//! Waits until what checkpoints have copied into the database file is on the disk.

#![expect(
    unsafe_code,
    reason = "closing a handle of our own would drop SQLite's locks on the file"
)]

use std::ptr;

use rusqlite::{
    Connection, Error, MAIN_DB, Result,
    ffi::{self, SQLITE_FCNTL_FILE_POINTER, SQLITE_OK, SQLITE_SYNC_NORMAL, sqlite3_file},
};

pub fn sync_file(connection: &Connection) -> Result<()> {
    let mut file = ptr::null_mut::<sqlite3_file>();
    // SAFETY: the control writes one pointer, to a file that lasts as long as the connection. No
    // other thread uses that file meanwhile, because a connection is not `Sync`.
    let outcome = unsafe {
        let (handle, answer) = (connection.handle(), (&raw mut file).cast());
        ffi::sqlite3_file_control(handle, MAIN_DB.as_ptr(), SQLITE_FCNTL_FILE_POINTER, answer);
        let sync = file.as_ref().and_then(|file| file.pMethods.as_ref()?.xSync);
        sync.map_or(SQLITE_OK, |sync| sync(file, SQLITE_SYNC_NORMAL))
    };
    match outcome {
        SQLITE_OK => Ok(()),
        code => Err(Error::SqliteFailure(ffi::Error::new(code), None)),
    }
}
