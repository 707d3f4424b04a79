//! The report's wording in each language.

use crate::votes::counting::electorate::Standing;
use crate::votes::counting::rule::{RequiredMajority, ResolutionRule};
use crate::votes::model::BallotMethod;

pub struct ReportText {
    pub language_tag: &'static str,
    pub area_heading: &'static str,
    pub resolution_heading: &'static str,
    pub mail_body: &'static str,
    pub opened_at: &'static str,
    pub deadline: &'static str,
    pub closed_at: &'static str,
    pub rule: &'static str,
    pub denominators: &'static str,
    pub owners: &'static str,
    pub area: &'static str,
    pub total_owners: &'static str,
    pub total_area: &'static str,
    pub ballots: &'static str,
    pub cast_area: &'static str,
    pub totals: &'static str,
    pub option: &'static str,
    pub cast_share: &'static str,
    pub in_favor: &'static str,
    pub total: &'static str,
    pub share: &'static str,
    pub shortfall: &'static str,
    pub adopted: &'static str,
    pub not_adopted: &'static str,
    pub below_threshold: &'static str,
    pub tie: &'static str,
    pub no_ballots: &'static str,
    pub rounding_note: &'static str,
    pub exclusions: &'static str,
    pub signatures: &'static str,
    pub chair: &'static str,
    pub owner: &'static str,
    pub name: &'static str,
    pub signature: &'static str,
    pub date: &'static str,
    pub footer: &'static str,
    pub yes: &'static str,
    pub no: &'static str,
    /// For, Against and Abstain.
    pub resolution_options: [&'static str; 3],
    pub csv_columns: [&'static str; 6],
    /// Columns that follow `csv_columns` in a resolution.
    pub csv_resolution_columns: [&'static str; 7],
    pub describe_threshold: fn(&str) -> String,
    pub describe_rule: fn(ResolutionRule) -> String,
    pub describe_standing: fn(Standing) -> &'static str,
    pub describe_method: fn(BallotMethod) -> &'static str,
}

pub const ENGLISH: ReportText = ReportText {
    language_tag: "en",
    area_heading: "Vote result report",
    resolution_heading: "Resolution result report",
    mail_body: "Two files are attached.\n\n\
        result.html is the result page. Open it in a browser to print it or save it as a PDF.\n\
        electorate.csv lists the owners and opens in Excel. It holds personal data: keep it in the office.",
    opened_at: "Opened",
    deadline: "Deadline",
    closed_at: "Closed",
    rule: "Rule",
    denominators: "Electorate and participation",
    owners: "Owners",
    area: "Area",
    total_owners: "All owners",
    total_area: "Total area",
    ballots: "Ballots / eligible voters",
    cast_area: "Area that voted",
    totals: "Totals",
    option: "Option",
    cast_share: "Share of the area that voted",
    in_favor: "For",
    total: "Out of",
    share: "Share",
    shortfall: "Short by",
    adopted: "Adopted",
    not_adopted: "Not adopted",
    below_threshold: "the required share was not reached",
    tie: "the leading options are tied",
    no_ballots: "no ballots were cast",
    rounding_note: "A percentage above is rounded up. Its exact value is below the required share.",
    exclusions: "Owners excluded from both totals",
    signatures: "Signatures",
    chair: "Chair",
    owner: "Owner",
    name: "Name",
    signature: "Signature",
    date: "Date",
    footer: "Counted by Madang from the register as it stood when the vote opened. Percentages are rounded \
        for display; the outcome uses exact values.",
    yes: "Yes",
    no: "No",
    resolution_options: ["For", "Against", "Abstain"],
    csv_columns: ["Name", "Status", "Units", "Voting power (m²)", "Exact voting power", "Voted"],
    csv_resolution_columns: [
        "Counts as owners",
        "Choice",
        "Method",
        "Proxy",
        "Recorded by",
        "Cast at",
        "Reason for exclusion",
    ],
    describe_threshold: |percent| {
        format!("The leading option needs at least {percent}% of the area that voted.")
    },
    describe_rule: describe_rule_in_english,
    describe_standing: |standing| match standing {
        Standing::Voter => "Eligible",
        Standing::Excluded => "Excluded",
        Standing::RepresentedOwner => "Co-owner, votes through a representative",
        Standing::UnrepresentedOwner => "Co-owner, no representative",
        Standing::UnrepresentedUnit => "Unit with no representative",
        Standing::UnregisteredArea => "No registered owner",
    },
    describe_method: |method| match method {
        BallotMethod::App => "App",
        BallotMethod::Paper => "Paper",
        BallotMethod::Proxy => "Proxy",
    },
};

pub const KOREAN: ReportText = ReportText {
    language_tag: "ko",
    area_heading: "투표 결과 보고서",
    resolution_heading: "관리단 결의 결과 보고서",
    mail_body: "파일 두 개를 첨부합니다.\n\n\
        result.html은 결과 보고서입니다. 브라우저에서 열어 인쇄하거나 PDF로 저장하세요.\n\
        electorate.csv는 엑셀에서 열 수 있는 의결권자 명부입니다. 개인정보가 들어 있으니 관리사무소에서만 보관하세요.",
    opened_at: "시작",
    deadline: "마감 예정",
    closed_at: "종료",
    rule: "의결 요건",
    denominators: "의결권 및 참여 현황",
    owners: "구분소유자",
    area: "의결권(전용면적)",
    total_owners: "전체 구분소유자",
    total_area: "전체 전용면적",
    ballots: "투표 수 / 투표권자 수",
    cast_area: "투표한 면적",
    totals: "집계",
    option: "선택지",
    cast_share: "투표한 면적 대비 비율",
    in_favor: "찬성",
    total: "전체",
    share: "비율",
    shortfall: "부족분",
    adopted: "가결",
    not_adopted: "부결",
    below_threshold: "의결 요건 미달",
    tie: "최다 득표 동률",
    no_ballots: "투표자 없음",
    rounding_note: "위 비율은 반올림한 값이며, 정확한 값은 의결 요건에 미치지 못합니다.",
    exclusions: "집계에서 제외된 구분소유자",
    signatures: "서명",
    chair: "의장",
    owner: "구분소유자",
    name: "성명",
    signature: "서명 또는 날인",
    date: "날짜",
    footer: "투표 시작 시점의 명부를 기준으로 마당이 집계했습니다. 비율은 반올림하여 표시하며, 결과는 정확한 값으로 판정합니다.",
    yes: "예",
    no: "아니요",
    resolution_options: ["찬성", "반대", "기권"],
    csv_columns: ["성명", "구분", "호실", "의결권(m²)", "정확한 의결권", "투표 여부"],
    csv_resolution_columns: [
        "구분소유자 수",
        "선택",
        "방법",
        "대리인",
        "입력자",
        "투표 일시",
        "제외 사유",
    ],
    describe_threshold: |percent| {
        format!("최다 득표 선택지가 투표한 면적의 {percent}% 이상을 얻어야 합니다.")
    },
    describe_rule: describe_rule_in_korean,
    describe_standing: |standing| match standing {
        Standing::Voter => "투표권자",
        Standing::Excluded => "제외",
        Standing::RepresentedOwner => "공유자(대표자가 행사)",
        Standing::UnrepresentedOwner => "공유자(대표자 없음)",
        Standing::UnrepresentedUnit => "대표자 없는 호실",
        Standing::UnregisteredArea => "소유자 미등록",
    },
    describe_method: |method| match method {
        BallotMethod::App => "앱",
        BallotMethod::Paper => "서면",
        BallotMethod::Proxy => "대리",
    },
};

fn describe_rule_in_english(rule: ResolutionRule) -> String {
    let (matter, article) = match rule {
        ResolutionRule::Ordinary => ("Ordinary matter at a meeting", "38(1)"),
        ResolutionRule::CommonAreaChange => ("Change to common areas at a meeting", "15(1)"),
        ResolutionRule::Bylaws => ("Bylaws", "29(1)"),
        ResolutionRule::WithoutMeeting => ("Decision without a meeting", "41(1)"),
        ResolutionRule::Reconstruction => ("Reconstruction or change of rights", "47(2), 15-2(1)"),
    };
    let RequiredMajority { numerator, denominator, is_strict } = rule.get_required_majority();
    let comparison = if is_strict { "more than" } else { "at least" };
    format!(
        "{matter}: {comparison} {numerator}/{denominator} of all owners and of all area must vote For \
         (Act on Ownership and Management of Condominium Buildings, art. {article})."
    )
}

fn describe_rule_in_korean(rule: ResolutionRule) -> String {
    let (matter, article) = match rule {
        ResolutionRule::Ordinary => ("관리단집회 일반 안건", "제38조 제1항"),
        ResolutionRule::CommonAreaChange => ("공용부분의 변경", "제15조 제1항"),
        ResolutionRule::Bylaws => ("규약의 설정·변경·폐지", "제29조 제1항"),
        ResolutionRule::WithoutMeeting => ("집회 없는 서면·전자 결의", "제41조 제1항"),
        ResolutionRule::Reconstruction => {
            ("재건축 또는 권리 변동", "제47조 제2항, 제15조의2 제1항")
        }
    };
    let RequiredMajority { numerator, denominator, is_strict } = rule.get_required_majority();
    let comparison = if is_strict { "초과" } else { "이상" };
    format!(
        "{matter}: 전체 구분소유자 및 의결권의 각 {denominator}분의 {numerator} {comparison} 찬성 (집합건물법 {article})"
    )
}
