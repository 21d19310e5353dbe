//! One request's share of a transaction, and what it wants done once that has committed.

use std::{
    cell::{Cell, RefCell},
    ops::Deref,
    sync::Arc,
};

use uuid::Uuid;

use super::Sql;
use crate::base::{
    rooms::{Event, Rooms},
    time::Time,
};

pub(super) type Effect = Box<dyn FnOnce()>;

pub struct Tx<'a> {
    sql: &'a Sql,
    rooms: &'a Arc<Rooms>,
    now: Time,
    effects: RefCell<Vec<Effect>>,
    pub(in crate::base) journalled: Cell<bool>,
}

impl<'a> Tx<'a> {
    pub(super) fn new(sql: &'a Sql, rooms: &'a Arc<Rooms>) -> Self {
        Self {
            sql,
            rooms,
            now: Time::now(),
            effects: RefCell::default(),
            journalled: Cell::default(),
        }
    }

    pub(super) fn into_effects(self) -> Vec<Effect> {
        self.effects.into_inner()
    }

    pub fn now(&self) -> Time {
        self.now
    }

    /// Runs only if this request commits. It runs on the writer, so it should only start work.
    pub fn after_commit(&self, effect: impl FnOnce() + 'static) {
        self.effects.borrow_mut().push(Box::new(effect));
    }

    /// Tells every socket of the account, once this request has committed.
    pub fn publish(&self, account: Uuid, event: Event, id: Uuid) {
        let rooms = self.rooms.clone();
        self.after_commit(move || rooms.publish(account, event, id));
    }
}

impl Deref for Tx<'_> {
    type Target = Sql;
    fn deref(&self) -> &Sql {
        self.sql
    }
}
