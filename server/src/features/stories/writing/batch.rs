//! What a batch does to a story. It is worked out first, so that a refusal comes before any change.

use super::{
    family_room,
    merge::{Edit, merge},
    reopening::return_to_draft,
    saved_words,
};
use crate::features::{
    prelude::*,
    stories::{
        OwnStory, StoryStatus,
        cells::{Cell, Cells, Key},
        touch,
    },
};

/// A request, checked as far as it can be before it reaches the writer.
pub struct Batch {
    pub id: Uuid,
    pub reopen: Option<Uuid>,
    pub edits: Vec<Edit>,
    /// Rescued values, and those under a key that names no cell.
    pub strays: Vec<(String, Cell)>,
}

impl Batch {
    /// Returns the story's cells as they are now, and the keys of what was set aside.
    pub fn apply(self, app: App, tx: &Tx, story: OwnStory) -> Result<(Cells, Vec<String>)> {
        let (id, before) = (self.id, Cells::load(tx, &story.readable)?);
        if story.has_seen(tx, id)? {
            return Ok((before, Vec::new()));
        }
        let outcome = self.outcome(tx, &story, &before)?;
        outcome.check_room(app, tx, &story)?;
        outcome.store(tx, &story, &before)?;
        story.note_seen(tx, id)?;
        Ok((outcome.cells, outcome.set_aside))
    }

    fn outcome(mut self, db: &Sql, story: &OwnStory, before: &Cells) -> Result<Outcome> {
        let reopens = story.status == StoryStatus::Approved && self.reopen == story.submission;
        refuse_foreign_pictures(db, story, &mut self.edits)?;
        let mut cells = before.clone();
        let losers = merge(&mut cells, self.edits, story.status == StoryStatus::Draft || reopens);
        let mut aside = self.strays;
        aside.retain(|(name, value)| {
            !name.parse().is_ok_and(|key| value.same_in(key, cells.0.get(&key)))
        });
        aside.extend(losers.into_iter().map(|(key, value)| (key.into(), value)));
        let changed = cells.changed_since(before);
        Ok(Outcome {
            reopens: reopens && !changed.is_empty(),
            growth: family_room::growth(before, &cells),
            to_save: saved_words::unsaved(db, story, &aside)?,
            set_aside: aside.into_iter().map(|(name, _)| name).collect(),
            changed,
            cells,
        })
    }
}

struct Outcome {
    cells: Cells,
    changed: Vec<Key>,
    reopens: bool,
    growth: i64,
    to_save: Vec<(String, Cell)>,
    set_aside: Vec<String>,
}

impl Outcome {
    fn check_room(&self, app: App, db: &Sql, story: &OwnStory) -> Result<()> {
        let (account, saves) = (story.readable.author_account(), !self.to_save.is_empty());
        if self.reopens || saves && self.puts_back(db, story)? {
            return family_room::refuse_if_twice_full(app, db, account);
        }
        if saves {
            saved_words::refuse_if_full(app, db, story)?;
        }
        if saves || self.growth > 0 {
            family_room::refuse_if_full(app, db, account)?;
        }
        Ok(())
    }

    fn puts_back(&self, db: &Sql, story: &OwnStory) -> Result<bool> {
        let mut leaving = 0;
        for (key, value) in self.changed.iter().filter_map(|key| self.cells.0.get_key_value(key)) {
            leaving += usize::from(saved_words::is_saved(db, story, &String::from(*key), value)?);
        }
        Ok(leaving >= self.to_save.len())
    }

    fn store(&self, tx: &Tx, story: &OwnStory, before: &Cells) -> Result<()> {
        let Self { cells, changed, to_save, .. } = self;
        if !changed.is_empty() {
            cells.store(tx, &story.readable, changed)?;
            settle_attached_pictures(tx, cells, changed)?;
        }
        if story.saved_count > 0 {
            saved_words::drop_put_back(tx, story, cells, changed)?;
        }
        if self.reopens {
            return_to_draft(tx, story, before)?;
        }
        for (key, value) in to_save {
            saved_words::save(tx, story, key, value)?;
        }
        family_room::count(tx, story, self.growth)?;
        if !changed.is_empty() || !to_save.is_empty() {
            touch(tx, story.readable.author_account(), story.readable.story())?;
        }
        Ok(())
    }
}

fn refuse_foreign_pictures(db: &Sql, story: &OwnStory, edits: &mut [Edit]) -> Result<()> {
    for edit in edits {
        if let (Key::Image(_), Some(picture)) = (edit.key, &edit.now) {
            edit.valid &= db.exists(
                "SELECT 1 FROM illustrations WHERE id = ? AND story_id = ? AND status = 'ready'",
                (picture.parse::<Uuid>(), story.readable.story()),
            )?;
        }
    }
    Ok(())
}

/// A picture that has been on a page is not offered again.
fn settle_attached_pictures(tx: &Tx, cells: &Cells, changed: &[Key]) -> Result<()> {
    for key in changed.iter().filter(|key| matches!(key, Key::Image(_))) {
        tx.run("UPDATE illustrations SET undecided = 0 WHERE id = ?", [cells.get::<Uuid>(*key)])?;
    }
    Ok(())
}
