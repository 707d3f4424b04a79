//! The object store that holds images.

use std::{path::Path, sync::Arc};

use anyhow::{Context, anyhow, bail};
use object_store::{
    ObjectStore, aws::AmazonS3Builder, local::LocalFileSystem, prefix::PrefixStore,
};
use url::Url;

const DEFAULT_DIRECTORY: &str = "storage";

/// Opens `STORAGE_URL`. S3 credentials and endpoint come from the `AWS_*` variables.
pub fn open_store(url: Option<&Url>) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let Some(url) = url else {
        return open_directory(Path::new(DEFAULT_DIRECTORY));
    };
    match url.scheme() {
        "file" => open_directory(
            &url.to_file_path().map_err(|()| anyhow!("{url} is not an absolute file path"))?,
        ),
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
            Ok(Arc::new(PrefixStore::new(bucket, url.path())))
        }
        scheme => bail!("scheme must be file or s3, got {scheme}"),
    }
}

fn open_directory(directory: &Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create directory {}", directory.display()))?;
    Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
}
