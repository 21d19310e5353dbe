//! Keeps deleted words out of the database file. `secure_delete` zeroes a deleted row and a freed
//! page, but misses two kinds of stale copy: those that moved rows leave in a page's gap, and those
//! that an undone savepoint leaves in free pages.

mod page_gap;
#[cfg(test)]
mod tests;
mod vfs;

use std::path::Path;

use rusqlite::{Connection, OpenFlags, config::DbConfig, ffi};

/// SQLite takes free pages from the 1,000 or so atop its list, and no request writes 1,500 more.
const FREE_PAGES_IN_REACH: u32 = 2560;
const OVERFLOW_BYTES_PER_PAGE: u32 = 4092;

pub fn connect(file: &Path) -> rusqlite::Result<Connection> {
    let connection = Connection::open_with_flags_and_vfs(file, OpenFlags::default(), vfs::name())?;
    // Its pointer-map pages could be mistaken for pages with a gap.
    if connection.pragma_query_value(None, "auto_vacuum", |row| row.get(0))? {
        connection.set_db_config(DbConfig::SQLITE_DBCONFIG_NO_CKPT_ON_CLOSE, true)?;
        let reason = "The database must not use auto_vacuum. Set it to NONE, then VACUUM.";
        let code = ffi::Error::new(ffi::SQLITE_CANTOPEN);
        return Err(rusqlite::Error::SqliteFailure(code, Some(reason.into())));
    }
    connection.pragma_update(None, "max_page_count", page_gap::MOST_PAGES)?;
    connection.pragma_update(None, "secure_delete", true)?;
    Ok(connection)
}

/// Call after undoing a savepoint that changed rows. It fills the free pages that the savepoint
/// could have used with zeros, and frees them again.
pub fn wipe_free_pages(connection: &Connection) -> rusqlite::Result<()> {
    let free: u32 = connection.pragma_query_value(None, "freelist_count", |row| row.get(0))?;
    let bytes = free.min(FREE_PAGES_IN_REACH) * OVERFLOW_BYTES_PER_PAGE;
    connection.execute("INSERT INTO wiping (id, zeros) VALUES (1, zeroblob(?))", [bytes])?;
    connection.execute("DELETE FROM wiping WHERE id = 1", []).map(drop)
}
