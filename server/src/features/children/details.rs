//! What a parent may type into a child's profile.

use jiff::{Timestamp, tz};

use crate::{base::filter::Profile, features::prelude::*};

const NICKNAME_BLOCKED: Refusal =
    Refusal::invalid("nickname_blocked", "A nickname must be kind, and hold no contact details.")
        .field("nickname");
const HANDLE_BLOCKED: Refusal =
    Refusal::invalid("handle_blocked", "A handle must be kind.").field("handle");
const NOT_BORN_YET: Refusal =
    Refusal::invalid("birth_year_in_future", "That year has not begun.").field("birthYear");

wire_text!(pub Nickname, 2..=20, tidy = one_line);
wire_text!(pub Handle, 3..=15, tidy = as_handle, pattern = "^[a-z0-9_]+$");
wire_text!(pub AvatarKind, 1..=20, pattern = "^[a-z_]+$");
wire_number!(pub BirthYear, 2000..=2100);

fn as_handle(text: &str) -> String {
    let text = plain(text);
    trimmed(text.strip_prefix('@').unwrap_or(&text))
}

/// The checks that a schema cannot state.
pub fn check(
    app: App,
    nickname: Option<&Nickname>,
    handle: Option<&Handle>,
    birth_year: Option<BirthYear>,
) -> Result<()> {
    if nickname.is_some_and(|name| app.filter.blocks(name, Profile::Nickname)) {
        return Err(NICKNAME_BLOCKED.into());
    }
    if handle.is_some_and(|handle| app.filter.blocks(handle, Profile::Handle)) {
        return Err(HANDLE_BLOCKED.into());
    }
    let latest_year_anywhere = tz::offset(14).to_datetime(Timestamp::now()).year();
    if birth_year.is_some_and(|year| *year > i32::from(latest_year_anywhere)) {
        return Err(NOT_BORN_YET.into());
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::Handle;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_handle_is_the_same_however_it_is_typed(handle in "[a-zA-Z0-9_]{3,15}", before in "\\s{0,3}@?", after in "\\s{0,3}") {
            let typed = Handle::try_from(format!("{before}{handle}{after}")).unwrap();
            prop_assert_eq!(&*typed, handle.to_lowercase());
        }
    }
}
