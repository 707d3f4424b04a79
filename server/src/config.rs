//! Settings of `madang-server serve`, read from the environment or from flags.

use std::{
    net::{IpAddr, SocketAddr},
    path::PathBuf,
};

use anyhow::ensure;
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

/// Value names repeat the variable names, so that clap's errors name the variable.
#[derive(Clone, clap::Parser)]
pub struct Config {
    /// Address of the PostgreSQL database.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    /// Connections that requests share.
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
    #[arg(long, env, default_value = "127.0.0.1:8080", value_parser = parse_listen_address)]
    pub listen_address: SocketAddr,
    /// Addresses or networks of the proxies that terminate TLS, separated by commas.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,
    #[arg(long, env, requires = "tls_key_path")]
    pub tls_certificate_path: Option<PathBuf>,
    #[arg(long, env, requires = "tls_certificate_path")]
    pub tls_key_path: Option<PathBuf>,
    /// `file://` or `s3://` location of images. Defaults to ./storage.
    #[arg(long, env)]
    pub storage_url: Option<Url>,
    /// Outgoing mail server. Without it, mail waits in the job queue.
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    pub smtp_url: Option<String>,
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,
    /// Base URL of an OpenAI-compatible endpoint for the assistant.
    #[arg(long, env, requires = "assistant_model_name")]
    pub assistant_model_url: Option<Url>,
    #[arg(long, env, requires = "assistant_model_url")]
    pub assistant_model_name: Option<String>,
    /// Bearer token of the assistant's endpoint.
    #[arg(long, env, default_value = "none", hide_env_values = true)]
    pub assistant_model_key: String,
    /// Time after which the extractive answer is used. The app gives up after 15 seconds.
    #[arg(long, env, default_value_t = 10)]
    pub assistant_model_timeout_seconds: u64,
}

impl Config {
    pub fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            self.tls_certificate_path.is_some()
                || self.listen_address.ip().is_loopback()
                || !self.trusted_proxies.is_empty(),
            "LISTEN_ADDRESS {} is not a loopback address: set TLS_CERTIFICATE_PATH and TLS_KEY_PATH, \
             or name the TLS proxy in TRUSTED_PROXIES",
            self.listen_address
        );
        Ok(())
    }

    /// Plain HTTP is accepted only from loopback and from trusted proxies.
    pub fn accepts_peer(&self, peer: IpAddr) -> bool {
        let peer = peer.to_canonical();
        self.tls_certificate_path.is_some()
            || peer.is_loopback()
            || self.trusted_proxies.iter().any(|network| network.contains(&peer))
    }
}

fn parse_listen_address(text: &str) -> std::io::Result<SocketAddr> {
    std::net::ToSocketAddrs::to_socket_addrs(text)?
        .next()
        .ok_or_else(|| std::io::Error::other("the host has no address"))
}

fn parse_network(text: &str) -> Result<IpNet, ipnet::AddrParseError> {
    let text = text.trim();
    text.parse::<IpAddr>().map(IpNet::from).or_else(|_| text.parse())
}

#[cfg(test)]
mod tests {
    use clap::Parser;

    use super::*;

    fn parse_config(flags: &[&str]) -> Config {
        Config::parse_from([&["serve", "--database-url=postgres://"], flags].concat())
    }

    #[test]
    fn refuses_plain_http_beyond_loopback() {
        let error = parse_config(&["--listen-address=0.0.0.0:80"]).validate().unwrap_err();
        assert!(error.to_string().contains("TRUSTED_PROXIES"));
    }

    #[test]
    fn accepts_plain_http_only_from_a_trusted_proxy() {
        let config =
            parse_config(&["--listen-address=0.0.0.0:80", "--trusted-proxies=192.0.2.0/28"]);
        assert!(config.accepts_peer("192.0.2.7".parse().unwrap()));
        assert!(!config.accepts_peer("192.0.2.99".parse().unwrap()));
    }
}
