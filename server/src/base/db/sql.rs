//! A connection that runs cached statements. SQL is `'static`, so no user's text can become SQL.

use rusqlite::{Connection, OptionalExtension, Params, Row, config::DbConfig, types::FromSql};

use super::Store;
use crate::base::error::{NOT_FOUND, Result};

pub struct Sql(Connection);

impl Sql {
    pub fn connect(store: &dyn Store) -> Result<Self> {
        let connection = store.connect()?;
        connection.set_prepared_statement_cache_capacity(512);
        // Without this, SQLite prepares a cached statement again whenever its parameters change.
        connection.set_db_config(DbConfig::SQLITE_DBCONFIG_ENABLE_QPSG, true)?;
        connection.execute_batch(
            "PRAGMA synchronous = FULL;
             PRAGMA foreign_keys = ON;
             PRAGMA temp_store = MEMORY;
             PRAGMA cache_size = -16000;
             PRAGMA wal_autocheckpoint = 0;",
        )?;
        Ok(Self(connection))
    }

    pub fn connection(&self) -> &Connection {
        &self.0
    }

    /// Returns the number of rows changed.
    pub fn run(&self, sql: &'static str, params: impl Params) -> Result<usize> {
        Ok(self.0.prepare_cached(sql)?.execute(params)?)
    }

    pub fn exists(&self, sql: &'static str, params: impl Params) -> Result<bool> {
        Ok(self.0.prepare_cached(sql)?.exists(params)?)
    }

    pub fn maybe<T>(
        &self,
        sql: &'static str,
        params: impl Params,
        from_row: impl FnOnce(&Row) -> rusqlite::Result<T>,
    ) -> Result<Option<T>> {
        Ok(self.0.prepare_cached(sql)?.query_row(params, from_row).optional()?)
    }

    /// The first row. Without one, the request is refused as not found.
    pub fn one<T>(
        &self,
        sql: &'static str,
        params: impl Params,
        from_row: impl FnOnce(&Row) -> rusqlite::Result<T>,
    ) -> Result<T> {
        Ok(self.maybe(sql, params, from_row)?.ok_or(NOT_FOUND)?)
    }

    /// The first column of `one`.
    pub fn value<T: FromSql>(&self, sql: &'static str, params: impl Params) -> Result<T> {
        self.one(sql, params, |row| row.get(0))
    }

    pub fn all<T>(
        &self,
        sql: &'static str,
        params: impl Params,
        from_row: impl FnMut(&Row) -> rusqlite::Result<T>,
    ) -> Result<Vec<T>> {
        Ok(self.0.prepare_cached(sql)?.query_map(params, from_row)?.collect::<Result<_, _>>()?)
    }

    /// The first column of `all`.
    pub fn column<T: FromSql>(&self, sql: &'static str, params: impl Params) -> Result<Vec<T>> {
        self.all(sql, params, |row| row.get(0))
    }
}
