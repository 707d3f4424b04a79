//! Renders a closed vote as a print-ready page and a CSV of its electorate.

use askama::Template;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use num_traits::One;
use rust_decimal::Decimal;
use serde::Deserialize;
use uuid::Uuid;

use super::text::ReportText;
use crate::votes::counting::electorate::{Holding, Standing};
use crate::votes::counting::exact::{Fraction, round_area};
use crate::votes::counting::tally::{CountingMethod, MajorityTally, VoteCount, VoteOutcome};
use crate::votes::model::{BallotMethod, VoteOption};

/// Without it, Korean Excel reads a CSV file as CP949.
const UTF8_BYTE_ORDER_MARK: &[u8] = b"\xEF\xBB\xBF";

#[derive(Template)]
#[template(path = "vote_report.html")]
pub struct VoteReport {
    pub text: &'static ReportText,
    pub vote_id: Uuid,
    pub building_name: String,
    pub time_zone: Tz,
    pub title: String,
    pub description: String,
    pub method: CountingMethod,
    pub options: Vec<VoteOption>,
    pub opened_at: DateTime<Utc>,
    pub deadline: DateTime<Utc>,
    pub closed_at: DateTime<Utc>,
    pub count: VoteCount,
    pub entries: Vec<ReportEntry>,
}

pub struct ReportEntry {
    pub name: String,
    pub standing: Standing,
    pub holdings: Vec<Holding>,
    pub weight: Fraction,
    pub owner_count: i32,
    pub exclusion_reason: Option<String>,
    pub ballot: Option<ReportBallot>,
}

#[derive(Debug, Deserialize)]
pub struct ReportBallot {
    pub option_id: Uuid,
    pub method: BallotMethod,
    pub proxy_name: Option<String>,
    pub recorded_by_name: Option<String>,
    pub cast_at: DateTime<Utc>,
}

impl VoteReport {
    pub fn get_heading(&self) -> &'static str {
        if self.is_resolution() { self.text.resolution_heading } else { self.text.area_heading }
    }

    /// Writes one row per electorate entry. Choices and cast times appear for resolutions only.
    pub fn render_csv(&self) -> anyhow::Result<Vec<u8>> {
        let mut writer = csv::WriterBuilder::new()
            .terminator(csv::Terminator::CRLF)
            .from_writer(UTF8_BYTE_ORDER_MARK.to_vec());
        let mut header = self.text.csv_columns.to_vec();
        if self.is_resolution() {
            header.extend(self.text.csv_resolution_columns);
        }
        writer.write_record(header)?;
        for entry in &self.entries {
            let mut cells = self.build_common_cells(entry).to_vec();
            if self.is_resolution() {
                cells.extend(self.build_resolution_cells(entry));
            }
            writer.write_record(cells.into_iter().map(escape_formula))?;
        }
        Ok(writer.into_inner()?)
    }

    fn build_common_cells(&self, entry: &ReportEntry) -> [String; 6] {
        let holdings: Vec<String> = entry.holdings.iter().map(format_holding).collect();
        let has_voted = match (entry.standing, &entry.ballot) {
            (_, Some(_)) => self.text.yes,
            (Standing::Voter, None) => self.text.no,
            (_, None) => "",
        };
        [
            entry.name.clone(),
            (self.text.describe_standing)(entry.standing).to_owned(),
            holdings.join("; "),
            round_area(&entry.weight).to_string(),
            // The unit keeps Excel from reading a fraction as a date.
            format!("{} m²", entry.weight),
            has_voted.to_owned(),
        ]
    }

    fn build_resolution_cells(&self, entry: &ReportEntry) -> [String; 7] {
        let ballot = entry.ballot.as_ref();
        [
            Some(entry.owner_count.to_string()),
            ballot.map(|ballot| self.get_option_label(&ballot.option_id).to_owned()),
            ballot.map(|ballot| (self.text.describe_method)(ballot.method).to_owned()),
            ballot.and_then(|ballot| ballot.proxy_name.clone()),
            ballot.and_then(|ballot| ballot.recorded_by_name.clone()),
            ballot.map(|ballot| self.format_instant(&ballot.cast_at)),
            entry.exclusion_reason.clone(),
        ]
        .map(Option::unwrap_or_default)
    }

    fn is_resolution(&self) -> bool {
        matches!(self.method, CountingMethod::Resolution(_))
    }

    fn describe_rule(&self) -> String {
        match self.method {
            CountingMethod::Area { threshold_pct } => {
                (self.text.describe_threshold)(&threshold_pct.normalize().to_string())
            }
            CountingMethod::Resolution(rule) => (self.text.describe_rule)(rule),
        }
    }

    fn describe_outcome(&self) -> String {
        let text = self.text;
        let (verdict, detail) = match (self.count.tally.outcome, self.count.tally.leading_option_id)
        {
            (VoteOutcome::Adopted, Some(option_id)) => {
                (text.adopted, self.get_option_label(&option_id))
            }
            (VoteOutcome::Adopted, None) => return text.adopted.to_owned(),
            (VoteOutcome::BelowThreshold, _) => (text.not_adopted, text.below_threshold),
            (VoteOutcome::Tie, _) => (text.not_adopted, text.tie),
            (VoteOutcome::NoBallots, _) => (text.not_adopted, text.no_ballots),
        };
        format!("{verdict}: {detail}")
    }

    fn get_option_label(&self, option_id: &Uuid) -> &str {
        match self.options.iter().position(|option| option.id == *option_id) {
            Some(index) if self.is_resolution() => self.text.resolution_options[index],
            Some(index) => &self.options[index].label,
            None => "",
        }
    }

    /// Returns the label, figures and unit of each of a resolution's two majorities.
    fn list_majorities(&self) -> Vec<(&str, &MajorityTally, &str)> {
        match &self.count.tally.resolution {
            Some(resolution) => vec![
                (self.text.owners, &resolution.owners, ""),
                (self.text.area, &resolution.area, " m²"),
            ],
            None => Vec::new(),
        }
    }

    fn list_exclusions(&self) -> Vec<(&str, &str)> {
        self.entries
            .iter()
            .filter_map(|entry| Some((entry.name.as_str(), entry.exclusion_reason.as_deref()?)))
            .collect()
    }

    fn format_instant(&self, instant: &DateTime<Utc>) -> String {
        instant.with_timezone(&self.time_zone).format("%Y-%m-%d %H:%M:%S %Z").to_string()
    }
}

fn format_holding(holding: &Holding) -> String {
    let share = Fraction::new(holding.share_numerator.into(), holding.share_denominator.into());
    if share.is_one() {
        format!("{} ({} m²)", holding.unit_label, holding.exclusive_area)
    } else {
        format!("{} ({} m² × {share})", holding.unit_label, holding.exclusive_area)
    }
}

/// Formats a non-negative `value` with thousands separators.
fn format_number(value: &Decimal) -> String {
    let mut text = value.normalize().to_string();
    let integer_length = text.find('.').unwrap_or(text.len());
    for index in (1..integer_length).rev().skip(2).step_by(3) {
        text.insert(index, ',');
    }
    text
}

/// Prefixes an apostrophe to a `cell` that a spreadsheet would evaluate as a formula.
fn escape_formula(cell: String) -> String {
    let is_formula = cell.trim_start().starts_with(['=', '+', '-', '@', '＝', '＋', '－', '＠']);
    if is_formula { format!("'{cell}") } else { cell }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn format_number_groups_thousands() {
        let formatted =
            ["999", "1000", "1234567.8910"].map(|text| format_number(&text.parse().unwrap()));

        assert_eq!(formatted, ["999", "1,000", "1,234,567.891"]);
    }

    #[test]
    fn escape_formula_prefixes_every_formula_marker() {
        for cell in ["=SUM(A1)", "+1", "-1", "@cmd", "\t=1"] {
            assert_eq!(escape_formula(cell.to_owned()), format!("'{cell}"));
        }
    }

    #[test]
    fn escape_formula_keeps_ordinary_text() {
        assert_eq!(escape_formula("(주)한빛-정밀".to_owned()), "(주)한빛-정밀");
    }
}
