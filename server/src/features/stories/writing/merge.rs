//! The rule for a batch of changes: the last write to arrive wins, and whatever loses is set aside.

use std::collections::BTreeSet;

use serde_json::json;

use crate::features::{
    prelude::*,
    stories::cells::{
        Cell, Cells, Key, page_ids,
        values::{Genre, MAX_CHARACTERS, MAX_PAGES, Theme},
    },
};

#[derive(Clone, Debug)]
pub struct Edit {
    pub key: Key,
    /// What the editor was showing.
    pub was: Option<Cell>,
    pub now: Option<Cell>,
    pub valid: bool,
}

/// Values that are not in the story after a merge, although nobody chose to remove them.
pub type SetAside = Vec<(Key, Cell)>;

pub fn merge(cells: &mut Cells, mut edits: Vec<Edit>, open: bool) -> SetAside {
    let old_order = cells.0.get(&Key::Order).cloned();
    // Typing replaces the values of a story that was whole, which leaves nothing to repair.
    let only_replaces = |edit: &Edit| {
        edit.key != Key::Order && edit.now.is_some() && cells.0.contains_key(&edit.key)
    };
    let stays_whole = old_order.is_some() && edits.iter().all(only_replaces);
    let new_order =
        edits.iter().find(|edit| edit.key == Key::Order).and_then(|edit| edit.now.as_ref());
    let new_order = new_order.map(page_ids).unwrap_or_default();
    // Deletions go first, to make room. If there is still none, it is the last pages that lack it.
    edits.sort_by_cached_key(|edit| {
        let place = new_order.iter().position(|page| edit.key == Key::Page(*page));
        (edit.now.is_some(), place.unwrap_or(usize::MAX))
    });

    let mut aside = SetAside::new();
    for Edit { key, was, now, valid } in edits {
        if now.as_ref().is_some_and(|now| now.same_in(key, cells.0.get(&key))) {
            continue;
        }
        let unseen = |old: &Cell| !old.same_in(key, was.as_ref());
        let loser = match now {
            now if !open || !valid => now,
            Some(now) if !has_room(cells, key) => Some(now),
            Some(now) => cells.0.insert(key, now).filter(unseen),
            None => cells.0.remove(&key).filter(unseen),
        };
        aside.extend(loser.map(|value| (key, value)));
    }
    if !stays_whole {
        repair(cells, old_order.as_ref().map(page_ids).unwrap_or_default(), &mut aside);
    }
    aside
}

fn has_room(cells: &Cells, key: Key) -> bool {
    let most = match key {
        Key::Page(_) => MAX_PAGES,
        Key::Character(_) => MAX_CHARACTERS,
        _ => return true,
    };
    let same_kind = |other: &&Key| std::mem::discriminant(*other) == std::mem::discriminant(&key);
    cells.0.contains_key(&key) || cells.0.keys().filter(same_kind).count() < most
}

/// Cells are merged one by one, so two tablets' edits may not add up to a whole story.
fn repair(cells: &mut Cells, old_order: Vec<Uuid>, aside: &mut SetAside) {
    let page_id = |key: &Key| if let Key::Page(id) = key { Some(*id) } else { None };
    let mut pages: BTreeSet<Uuid> = cells.0.keys().filter_map(page_id).collect();
    if pages.is_empty() {
        let blank = Uuid::new_v4();
        pages.insert(blank);
        cells.0.insert(Key::Page(blank), Cell::new(&json!("")));
    }
    aside.extend(cells.0.extract_if(
        ..,
        |key, _| matches!(key, Key::Image(page) | Key::Drawing(page) if !pages.contains(page)),
    ));

    let listed = cells.order().into_iter().chain(old_order);
    let mut order: Vec<Uuid> = listed.filter(|page| pages.remove(page)).collect();
    order.extend(pages);
    cells.0.insert(Key::Order, Cell::new(&json!(order)));
    cells.0.entry(Key::Genre).or_insert_with(|| Cell::new(&json!(Genre::default())));
    cells.0.entry(Key::Theme).or_insert_with(|| Cell::new(&json!(Theme::default())));
}

#[cfg(test)]
mod tests {
    use proptest::{
        collection::{btree_map, vec},
        option,
        prelude::*,
        test_runner::RngSeed,
    };

    use super::*;

    /// Few ids and texts, so that edits collide, and more ids than a story has room for.
    fn batch() -> impl Strategy<Value = Vec<Edit>> {
        let id = || (0..30u128).prop_map(Uuid::from_u128);
        let key = prop_oneof![
            4 => id().prop_map(Key::Page),
            2 => id().prop_map(Key::Character),
            1 => id().prop_map(Key::Drawing),
        ];
        let text = || option::weighted(0.85, "[ab]".prop_map(|text| Cell::new(&json!(text))));
        let changes = btree_map(key, (text(), text(), prop::bool::weighted(0.9)), 0..30);
        (changes, vec(id(), 0..30)).prop_map(|(mut changes, order)| {
            changes.insert(Key::Order, (None, Some(Cell::new(&json!(order))), true));
            changes
                .into_iter()
                .map(|(key, (was, now, valid))| Edit { key, was, now, valid })
                .collect()
        })
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_value_goes_only_when_an_editor_that_showed_it_replaces_it(batches in vec((batch(), any::<bool>()), 1..6)) {
            let mut cells = Cells::default();
            for (edits, open) in batches {
                let before = cells.clone();
                let aside = merge(&mut cells, edits.clone(), open);
                let replaced = |key, old: &Cell| edits.iter().any(|edit| edit.key == key && edit.was.as_ref() == Some(old));
                let unseen = before.0.into_iter().filter(|(key, old)| !replaced(*key, old));
                let sent = edits.iter().filter_map(|edit| Some((edit.key, edit.now.clone()?)));
                for (key, value) in unseen.chain(sent).filter(|(key, _)| *key != Key::Order) {
                    prop_assert!(cells.0.get(&key) == Some(&value) || aside.contains(&(key, value)));
                }
            }
        }

        #[test]
        fn a_story_stays_whole_and_a_closed_one_never_changes(batches in vec(batch(), 1..6), late in batch()) {
            let mut cells = Cells::default();
            for edits in batches {
                merge(&mut cells, edits, true);
                let order = cells.order();
                let count = |kind: fn(&&Key) -> bool| cells.0.keys().filter(kind).count();
                prop_assert!((1..=MAX_PAGES).contains(&order.len()));
                prop_assert_eq!(count(|key| matches!(key, Key::Page(_))), order.len());
                prop_assert!(count(|key| matches!(key, Key::Character(_))) <= MAX_CHARACTERS);
                for key in cells.0.keys() {
                    if let Key::Page(page) | Key::Drawing(page) = key {
                        prop_assert!(order.contains(page));
                    }
                }
            }
            let closed = cells.clone();
            merge(&mut cells, late, false);
            prop_assert_eq!(cells, closed);
        }
    }
}
