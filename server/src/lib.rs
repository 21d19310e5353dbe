//! The Children Storytelling server. Imports point one way:
//! `commands → features → outside → base`.

pub mod base;
pub mod commands;
pub mod features;
pub mod outside;
