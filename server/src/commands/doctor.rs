//! `doctor`: checks the settings and the folders, and tries each configured service.

use std::path::Path;

use anyhow::{Context, anyhow};

use super::safe_settings::Given;
use crate::{
    base::{
        db::{DiskStore, Store, migrations},
        error::Result,
        secrets::make_private_dir,
    },
    features::Settings,
    outside::Outside,
};

pub async fn run(settings: Settings, given: Given<'_>) -> Result<()> {
    let folders = &settings.base.folders;
    let mut findings = vec![
        ("settings", given.check()),
        ("data folder", try_writing(&folders.data_dir)),
        ("backup folder", try_writing(&folders.backup_dir())),
        ("database", try_database(&folders.data_dir)),
    ];
    match Outside::new(settings.outside, &settings.base) {
        Ok(outside) => findings.extend(outside.probe().await),
        Err(error) => findings.push(("services", Err(error))),
    }
    for (what, finding) in &findings {
        match finding {
            Ok(()) => println!("ok      {what}"),
            Err(error) => println!("FAILED  {what}: {error}"),
        }
    }
    match findings.iter().filter(|(_, finding)| finding.is_err()).count() {
        0 => Ok(()),
        failed => Err(anyhow!("{failed} of {} checks failed", findings.len()).into()),
    }
}

fn try_writing(dir: &Path) -> Result<()> {
    let file = dir.join("probe");
    let written = make_private_dir(dir)
        .and_then(|()| std::fs::write(&file, "probe"))
        .and_then(|()| std::fs::remove_file(file));
    Ok(written.with_context(|| dir.display().to_string())?)
}

/// Having none yet is fine: the first start makes it.
fn try_database(data_dir: &Path) -> Result<()> {
    let store = DiskStore::in_folder(data_dir);
    if store.file.exists() {
        migrations::refuse_if_newer(&store.connect()?)?;
    }
    Ok(())
}
