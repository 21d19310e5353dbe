//! Finds the unallocated gap of a b-tree page, between its cell pointers and its cells. SQLite
//! never reads it: <https://sqlite.org/fileformat2.html#b_tree_pages>.

use std::ops::Range;

/// Overflow and freelist pages start with a page number. Up to this one its first byte is 0 or 1,
/// which no b-tree page starts with.
pub const MOST_PAGES: u32 = (1 << 25) - 1;

const FILE_HEADER_BYTES: usize = 100;
const LARGEST_PAGE: usize = 65_536;

/// Nothing unless `page`, written at `offset` in the file, is one whole and plausible b-tree page.
pub fn gap(page: &[u8], offset: u64) -> Option<Range<usize>> {
    let size = page.len();
    let is_page_size = size.is_power_of_two() && (512..=LARGEST_PAGE).contains(&size);
    if !is_page_size || !offset.is_multiple_of(size as u64) {
        return None;
    }
    let number_at = |at: usize| usize::from(u16::from_be_bytes([page[at], page[at + 1]]));
    let header = if offset == 0 { FILE_HEADER_BYTES } else { 0 };
    let pointers = match page[header] {
        2 | 5 => header + 12,
        10 | 13 => header + 8,
        _ => return None,
    };
    let start = pointers + 2 * number_at(header + 3);
    let end = match number_at(header + 5) {
        0 => LARGEST_PAGE,
        end => end,
    };
    let points_past_gap = |pointer| (end..size).contains(&number_at(pointer));
    (start <= end && end <= size && (pointers..start).step_by(2).all(points_past_gap))
        .then_some(start..end)
}

#[cfg(test)]
mod tests {
    use proptest::{collection::vec, prelude::*, sample::select, test_runner::RngSeed};

    use super::*;

    const SIZE: usize = 512;

    fn page_starting(parts: &[&[u8]]) -> Vec<u8> {
        let mut page = parts.concat();
        page.resize(SIZE, 1);
        page
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn the_gap_is_all_between_pointers_and_cells_unless_a_cell_is_out_of_place(
            (kind, header_bytes) in select(&[(2, 12), (5, 12), (10, 8), (13, 8)][..]),
            (offset, file_header) in select(&[(0, 100), (1024, 0)][..]),
            content in 1..560u16,
            cells in vec(0..530u16, 0..4),
        ) {
            let mut header = [&[kind, 0, 0, 0, cells.len() as u8][..], &content.to_be_bytes()].concat();
            header.resize(header_bytes, 0);
            let pointers = Vec::from_iter(cells.iter().flat_map(|cell| cell.to_be_bytes()));
            let page = page_starting(&[&vec![b'S'; file_header], &header, &pointers]);

            let (used, content) = (file_header + header_bytes + pointers.len(), usize::from(content));
            let is_sound = (used..=SIZE).contains(&content)
                && cells.iter().all(|&cell| (content..SIZE).contains(&usize::from(cell)));
            prop_assert_eq!(gap(&page, offset), is_sound.then_some(used..content));
            prop_assert_eq!(gap(&page, offset + 24), None);
            prop_assert_eq!(gap(&page[..SIZE - 1], offset), None);
        }

        #[test]
        fn a_page_that_starts_with_a_page_number_has_none(high_bytes in 0..=MOST_PAGES >> 8) {
            let rest_of_an_empty_b_tree_page = [0, 2, 0];
            let page = |number: u32| page_starting(&[&number.to_be_bytes(), &rest_of_an_empty_b_tree_page]);
            prop_assert_eq!(gap(&page(high_bytes << 8), 512), None);
            prop_assert!(gap(&page(MOST_PAGES + 1), 512).is_some());
        }

        #[test]
        fn no_header_leads_outside_the_page(header in vec(prop_oneof![0..3u8, any::<u8>()], 11)) {
            let page = page_starting(&[&[13], &header]);
            prop_assert!(gap(&page, 512).is_none_or(|gap| gap.start >= 8 && page.get(gap).is_some()));
        }
    }
}
