//! Tells the members about a published notice.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;

use super::{Notice, NoticeType, reads::reset_reads};
use crate::{
    auth::Member,
    language::LocalizedText,
    mail::Mail,
    push::{self, NewPush, PushPayload, PushType},
};

/// Every recipient's mail job stores the text, so a long body is cut.
const MAX_MAIL_BODY_CHARACTERS: usize = 1_000;

/// Marks `notice` unread and queues its push, which replaces an undelivered earlier one.
pub(super) async fn announce_notice(
    connection: &mut PgConnection,
    manager: &Member,
    notice: &Notice,
) -> anyhow::Result<()> {
    reset_reads(connection, manager, notice.id).await?;
    push::withdraw(connection, notice.id).await?;

    let is_urgent = notice.r#type == NoticeType::Urgent;
    let building_name =
        sqlx::query_scalar!("SELECT name FROM buildings WHERE id = $1", manager.building_id)
            .fetch_one(&mut *connection)
            .await?;
    let push = NewPush {
        building_id: manager.building_id,
        payload: PushPayload {
            id: notice.id,
            r#type: PushType::Notice,
            title: notice.title.clone(),
        },
        user_ids: None,
        excluded_user_id: Some(manager.user_id),
        is_urgent,
        fallback_mail: is_urgent.then(|| build_mail(&building_name, manager.time_zone, notice)),
    };
    push::enqueue(connection, push).await
}

fn build_mail(building_name: &str, time_zone: Tz, notice: &Notice) -> Mail {
    let title = &notice.title;
    let mut body: String = notice.body.chars().take(MAX_MAIL_BODY_CHARACTERS).collect();
    if body.len() < notice.body.len() {
        body.push('…');
    }
    let (schedule_en, schedule_ko) = match format_schedule(notice, time_zone) {
        Some(schedule) => (format!("When: {schedule}\n\n"), format!("일시: {schedule}\n\n")),
        None => Default::default(),
    };
    Mail {
        subject: LocalizedText::new(
            format!("[{building_name}] Urgent notice: {title}"),
            format!("[{building_name}] 긴급 공지: {title}"),
        ),
        body: LocalizedText::new(
            format!("{title}\n\n{schedule_en}{body}\n\nOpen Madang to see the full notice."),
            format!("{title}\n\n{schedule_ko}{body}\n\n전체 내용은 마당 앱에서 확인해 주세요."),
        ),
    }
}

fn format_schedule(notice: &Notice, time_zone: Tz) -> Option<String> {
    let format_instant =
        |instant: DateTime<Utc>| instant.with_timezone(&time_zone).format("%Y-%m-%d %H:%M");
    let start = format_instant(notice.event_start?);
    Some(match notice.event_end {
        Some(end) => format!("{start} – {} ({time_zone})", format_instant(end)),
        None => format!("{start} ({time_zone})"),
    })
}
