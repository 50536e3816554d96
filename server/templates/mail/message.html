{#- Tables and inline styles, because mail clients drop most other CSS. No colour is written as six
    decimal digits, which a phone could offer as the one-time code. -#}
<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>{{ mail.heading }}</title>
</head>
<body style="margin:0;background:#f8fafc">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f8fafc">
<tr><td align="center" style="padding:24px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;color:#12121a;font-size:15px;line-height:1.5;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <tr><td style="padding:16px 24px;background:#182d49;border-bottom:3px solid #e9ad14;border-radius:16px 16px 0 0;color:#ffffff;font-size:17px;font-weight:800">Trapward</td></tr>
  <tr><td style="padding:24px;background:#ffffff;border:1px solid #e5e7eb;border-top:0;border-radius:0 0 16px 16px">
    {%- if let Some(badge) = mail.badge %}
    <p style="margin:0 0 12px"><span style="padding:4px 8px;border-radius:6px;background:{{ badge.fill_color }};color:{{ badge.text_color }};font-size:11px;font-weight:600;letter-spacing:.05em;text-transform:uppercase">{{ badge.label }}</span></p>
    {%- endif %}
    <h1 style="margin:0 0 8px;font-size:24px;line-height:1.25;font-weight:800">{{ mail.heading }}</h1>
    <p style="margin:0 0 16px;color:#37415a">{{ mail.introduction }}</p>
    {%- if let Some(code) = mail.code %}
    <p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#e8edf3;color:#182d49;font-size:36px;font-weight:800;letter-spacing:.2em;text-align:center">{{ code }}</p>
    {%- endif %}
    {%- if !mail.rows.is_empty() %}
    <table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px;table-layout:fixed;border-bottom:1px solid #e5e7eb;font-size:14px">
      {%- for row in mail.rows %}
      <tr>
        <th scope="row" align="left" valign="top" width="28%" style="padding:10px 12px 10px 0;border-top:1px solid #e5e7eb;color:#5b6472;font-weight:600">{{ row.label }}</th>
        <td valign="top" style="padding:10px 0;border-top:1px solid #e5e7eb">{{ row.value }}</td>
      </tr>
      {%- endfor %}
    </table>
    {%- endif %}
    <p style="margin:0;color:#182d49;font-weight:700">{{ mail.instruction }}</p>
  </td></tr>
  <tr><td style="padding:16px 24px;color:#5b6472;font-size:13px">{{ mail.footer }}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
