//! Measures the assistant on labelled questions, beside plain PostgreSQL full-text search.

mod building;
#[path = "../../tests/api/support/database.rs"]
mod database;

use std::fmt;
use std::path::{Path, PathBuf};

use anyhow::Context;
use building::{Building, LabelledQuestion};
use clap::Parser;
use database::TestDatabase;
use madang_server::assistant::answer_question;
use madang_server::language::Language;
use sqlx::PgPool;
use uuid::Uuid;

const DEFAULT_FILES: [&str; 4] = ["tuning-1.json", "tuning-2.json", "tuning-3.json", HELD_OUT_FILE];
/// Only totals are printed for this file, so that nobody tunes the assistant to its questions.
const HELD_OUT_FILE: &str = "held-out.json";

#[derive(Parser)]
struct Arguments {
    /// Evaluation files. Defaults to those in evaluation/.
    files: Vec<PathBuf>,
    /// Print every answer, and not only the wrong ones.
    #[arg(long)]
    verbose: bool,
}

#[derive(Default)]
struct Ratio {
    correct_count: u32,
    total_count: u32,
}

impl Ratio {
    fn record(&mut self, is_correct: bool) {
        self.correct_count += u32::from(is_correct);
        self.total_count += 1;
    }
}

impl fmt::Display for Ratio {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let percent = 100.0 * f64::from(self.correct_count) / f64::from(self.total_count.max(1));
        formatter.pad(&format!("{}/{} ({percent:.1}%)", self.correct_count, self.total_count))
    }
}

#[derive(Default)]
struct Score {
    answerable: Ratio,
    english: Ratio,
    korean: Ratio,
    unanswerable: Ratio,
    /// Answerable questions for which another source came first.
    wrong_source_count: u32,
}

impl Score {
    /// Returns whether `first_key` is right for `question`.
    fn record(&mut self, question: &LabelledQuestion, first_key: Option<&String>) -> bool {
        if question.expected.is_empty() {
            self.unanswerable.record(first_key.is_none());
            return first_key.is_none();
        }
        let is_correct = first_key.is_some_and(|key| question.expected.contains(key));
        self.answerable.record(is_correct);
        match question.language {
            Language::En => self.english.record(is_correct),
            Language::Ko => self.korean.record(is_correct),
        }
        self.wrong_source_count += u32::from(!is_correct && first_key.is_some());
        is_correct
    }
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let mut arguments = Arguments::parse();
    if arguments.files.is_empty() {
        let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("evaluation");
        arguments.files = DEFAULT_FILES.map(|name| directory.join(name)).into();
    }
    let database = TestDatabase::create().await;
    madang_server::database::migrate(&database.url).await?;
    let pool = PgPool::connect(&database.url).await?;
    for path in &arguments.files {
        evaluate_file(&pool, path, arguments.verbose)
            .await
            .with_context(|| format!("cannot evaluate {}", path.display()))?;
    }
    pool.close().await;
    Ok(())
}

async fn evaluate_file(pool: &PgPool, path: &Path, is_verbose: bool) -> anyhow::Result<()> {
    let building: Building = serde_json::from_slice(&std::fs::read(path)?)?;
    let loaded = building.insert(pool).await?;
    let (mut assistant, mut baseline) = (Score::default(), Score::default());
    println!("\n{}", path.file_name().unwrap_or_default().display());

    for question in &building.questions {
        let answer =
            answer_question(pool, None, &loaded.asker, &question.question, building.now).await?;
        let first_key = answer.sources.first().map(|source| &loaded.keys_by_id[&source.id]);
        let is_correct = assistant.record(question, first_key);
        if !path.ends_with(HELD_OUT_FILE) && (is_verbose || !is_correct) {
            let verdict = if is_correct { "right" } else { "wrong" };
            let cited = first_key.map_or("nothing", String::as_str);
            println!(
                "  {verdict}: {} (expected {:?}, cited {cited})",
                question.question, question.expected
            );
            if is_verbose {
                println!("    {}", answer.text);
            }
        }

        let baseline_id: Option<Uuid> = sqlx::query_scalar(include_str!("baseline.sql"))
            .bind(loaded.asker.building_id)
            .bind(&question.question)
            .fetch_optional(pool)
            .await?;
        baseline.record(question, baseline_id.map(|id| &loaded.keys_by_id[&id]));
    }
    print_scores(&assistant, &baseline);
    Ok(())
}

fn print_scores(assistant: &Score, baseline: &Score) {
    let print_row = |label: &str, left: &dyn fmt::Display, right: &dyn fmt::Display| {
        println!("  {label:<32}{left:<20}{right}");
    };
    print_row("", &"Assistant", &"PostgreSQL full-text search");
    print_row("Right source first", &assistant.answerable, &baseline.answerable);
    print_row("  in English", &assistant.english, &baseline.english);
    print_row("  in Korean", &assistant.korean, &baseline.korean);
    print_row("Wrong source first", &assistant.wrong_source_count, &baseline.wrong_source_count);
    print_row("Nothing found, if unanswerable", &assistant.unanswerable, &baseline.unanswerable);
}
