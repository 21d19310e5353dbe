//! Stories: writing, sending to a parent, deciding, reading and deleting.

mod readable;

pub use self::readable::Readable;
