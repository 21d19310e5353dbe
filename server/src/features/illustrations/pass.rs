//! The pass in a picture's URL: who it was made for and until when, signed.

use aws_lc_rs::constant_time;
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD as BASE64};

use crate::features::prelude::*;

/// Passes made in the same period are the same, so caches work. Each lasts through the next period.
const PERIOD_SECONDS: i64 = 5 * 60;
const SIGNATURE_BYTES: usize = 16;

pub struct Passes([u8; blake3::KEY_LEN]);

impl Passes {
    pub fn new(key: [u8; blake3::KEY_LEN]) -> Self {
        Self(key)
    }

    /// Keyed BLAKE3 signs this in one step, where an HMAC takes several. A list signs every cover.
    pub fn issue(&self, viewer: Uuid, story: Uuid, picture: Uuid, now: Time) -> String {
        let period = i128::from(now.seconds() / PERIOD_SECONDS).to_be_bytes();
        let signed = [viewer.into_bytes(), story.into_bytes(), picture.into_bytes(), period];
        let signature = blake3::keyed_hash(&self.0, signed.as_flattened());
        let mut pass = [viewer.into_bytes(), [0; SIGNATURE_BYTES]];
        pass[1].copy_from_slice(&signature.as_bytes()[..SIGNATURE_BYTES]);
        BASE64.encode(pass.as_flattened())
    }

    /// The viewer, if the pass is ours, for this picture, and still good.
    pub fn holder(&self, pass: &str, story: Uuid, picture: Uuid, now: Time) -> Option<Uuid> {
        let viewer = Uuid::from_bytes(*BASE64.decode(pass).ok()?.first_chunk()?);
        let was_issued = |at| {
            let genuine = self.issue(viewer, story, picture, at);
            constant_time::verify_slices_are_equal(genuine.as_bytes(), pass.as_bytes()).is_ok()
        };
        (was_issued(now) || was_issued(now - SECOND * PERIOD_SECONDS as u32)).then_some(viewer)
    }
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, sample::Index, test_runner::RngSeed};

    use super::*;

    fn ids() -> impl Strategy<Value = [Uuid; 4]> {
        any::<[u128; 4]>().prop_map(|numbers| numbers.map(Uuid::from_u128))
    }

    fn times() -> impl Strategy<Value = Time> {
        (1_000_000_000_000..9_000_000_000_000i64).prop_map(Time::from_millis)
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_pass_lasts_five_to_ten_minutes([viewer, story, id, _] in ids(), now in times()) {
            let passes = Passes::new([1; 32]);
            let pass = passes.issue(viewer, story, id, now);
            for (minutes, holder) in [(0, Some(viewer)), (5, Some(viewer)), (10, None)] {
                prop_assert_eq!(passes.holder(&pass, story, id, now + MINUTE * minutes), holder);
            }
        }

        #[test]
        fn five_minutes_see_at_most_two_urls([viewer, story, id, _] in ids(), now in times()) {
            let passes = Passes::new([1; 32]);
            let mut seen = Vec::from_iter((0..=5).map(|m| passes.issue(viewer, story, id, now + MINUTE * m)));
            seen.dedup();
            prop_assert!(seen.len() <= 2);
        }

        #[test]
        fn a_pass_opens_one_picture_on_one_server([viewer, story, id, other] in ids(), now in times()) {
            let passes = Passes::new([1; 32]);
            let pass = passes.issue(viewer, story, id, now);
            prop_assert_eq!(passes.holder(&pass, other, id, now), None);
            prop_assert_eq!(passes.holder(&pass, story, other, now), None);
            prop_assert_eq!(Passes::new([2; 32]).holder(&pass, story, id, now), None);
        }

        #[test]
        fn any_change_spoils_a_pass(
            [viewer, story, id, _] in ids(), now in times(), at: Index, typed in "[\\w=-]{0,2}",
        ) {
            let passes = Passes::new([1; 32]);
            let pass = passes.issue(viewer, story, id, now);
            let (mut changed, at) = (pass.clone(), at.index(pass.len()));
            changed.replace_range(at..=at, &typed);
            prop_assert_eq!(passes.holder(&changed, story, id, now).is_some(), changed == pass);
        }
    }
}
