<!doctype html>
<html lang="{{ text.language_tag }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{ self.get_heading() }}: {{ title }}</title>
<style>
  @page { size: A4; margin: 15mm 18mm; }
  body { max-width: 174mm; margin: 0 auto; color: #0f172a; background: #fff; word-break: keep-all; overflow-wrap: anywhere;
    font: 9.5pt/1.45 -apple-system, "Segoe UI", "Apple SD Gothic Neo", "Malgun Gothic", "Noto Sans CJK KR", sans-serif; }
  @media screen { body { padding: 12mm 5mm; } }
  header { display: flex; justify-content: space-between; gap: 8mm; padding-bottom: 2mm; border-bottom: 2px solid; font-weight: 600; }
  h1 { margin: 5mm 0 2mm; font-size: 16pt; line-height: 1.3; }
  h2 { margin: 5mm 0 1.5mm; font-size: 10.5pt; break-after: avoid; }
  p { margin: 0 0 3mm; white-space: pre-line; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; break-inside: avoid; }
  table + table { margin-top: 3mm; }
  th, td { padding: 1.2mm 2.5mm; border: 1px solid #94a3b8; text-align: left; }
  th { background: #f1f5f9; font-weight: 600; print-color-adjust: exact; }
  .facts th { width: 28%; }
  .figures tr > :not(:first-child) { text-align: right; font-variant-numeric: tabular-nums; }
  .outcome { margin: 4mm 0; padding: 3mm 4mm; border: 2px solid; font-size: 13pt; font-weight: 700; }
  .note { margin-top: 2mm; }
  .signatures td { height: 9mm; }
  footer { margin-top: 4mm; color: #475569; font-size: 8pt; }
</style>
</head>
<body>
<header><span>{{ building_name }}</span><span>{{ self.get_heading() }}</span></header>
<h1>{{ title }}</h1>
{% if !description.is_empty() %}<p>{{ description }}</p>{% endif %}
<p class="outcome">{{ self.describe_outcome() }}</p>

<table class="facts">
  <tr><th scope="row">{{ text.rule }}</th><td>{{ self.describe_rule() }}</td></tr>
  <tr><th scope="row">{{ text.opened_at }}</th><td>{{ self.format_instant(opened_at) }}</td></tr>
  <tr><th scope="row">{{ text.deadline }}</th><td>{{ self.format_instant(deadline) }}</td></tr>
  <tr><th scope="row">{{ text.closed_at }}</th><td>{{ self.format_instant(closed_at) }}</td></tr>
</table>

<h2>{{ text.denominators }}</h2>
<table>
  <tr><th>{{ text.total_owners }}</th><th>{{ text.total_area }}</th><th>{{ text.ballots }}</th><th>{{ text.cast_area }}</th></tr>
  <tr>
    <td>{{ count.participation.owner_count }}</td>
    <td>{{ self::format_number(count.participation.total_area) }} m²</td>
    <td>{{ count.participation.ballot_count }} / {{ count.participation.voter_count }}</td>
    <td>{{ self::format_number(count.cast_area) }} m² ({{ "{:.1}"|format(count.participation.percent) }}%)</td>
  </tr>
</table>

<h2>{{ text.totals }}</h2>
{% if let Some(resolution) = count.tally.resolution %}
<table class="figures">
  <tr><th>{{ text.option }}</th><th>{{ text.owners }}</th><th>{{ text.area }}</th></tr>
  {% for option in resolution.options %}
  <tr>
    <td>{{ self.get_option_label(option.option_id) }}</td>
    <td>{{ option.owner_count }}</td>
    <td>{{ self::format_number(option.area) }} m²</td>
  </tr>
  {% endfor %}
</table>
<table class="figures">
  <tr><th></th><th>{{ text.in_favor }}</th><th>{{ text.total }}</th><th>{{ text.share }}</th><th>{{ text.shortfall }}</th></tr>
  {% for (label, majority, unit) in self.list_majorities() %}
  <tr>
    <td>{{ label }}</td>
    <td>{{ self::format_number(majority.in_favor) }}{{ unit }}</td>
    <td>{{ self::format_number(majority.total) }}{{ unit }}</td>
    <td>{{ "{:.1}"|format(majority.percent) }}%</td>
    <td>{% if majority.shortfall.is_zero() %}–{% else %}{{ self::format_number(majority.shortfall) }}{{ unit }}{% endif %}</td>
  </tr>
  {% endfor %}
</table>
{% else %}
<table class="figures">
  <tr><th>{{ text.option }}</th><th>{{ text.cast_share }}</th></tr>
  {% for option in count.tally.options %}
  <tr><td>{{ self.get_option_label(option.option_id) }}</td><td>{{ "{:.1}"|format(option.percent) }}%</td></tr>
  {% endfor %}
</table>
{% endif %}
{% if count.tally.is_shortfall_hidden_by_rounding %}<p class="note">{{ text.rounding_note }}</p>{% endif %}

{% let exclusions = self.list_exclusions() %}
{% if !exclusions.is_empty() %}
<h2>{{ text.exclusions }}</h2>
<table class="facts">
  {% for (name, reason) in exclusions %}<tr><th scope="row">{{ name }}</th><td>{{ reason }}</td></tr>{% endfor %}
</table>
{% endif %}

<h2>{{ text.signatures }}</h2>
<table class="signatures">
  <tr><th></th><th>{{ text.name }}</th><th>{{ text.signature }}</th><th>{{ text.date }}</th></tr>
  <tr><th scope="row">{{ text.chair }}</th><td></td><td></td><td></td></tr>
  <tr><th scope="row">{{ text.owner }}</th><td></td><td></td><td></td></tr>
  <tr><th scope="row">{{ text.owner }}</th><td></td><td></td><td></td></tr>
</table>

<footer>{{ text.footer }}<br>{{ vote_id }}</footer>
</body>
</html>
