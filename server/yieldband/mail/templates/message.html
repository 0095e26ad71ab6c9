{# Mail clients support only inline styles. The colours are those of packages/shared/tokens.ts. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: #F4F4F4; color: #070707; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Arial, sans-serif">
  <div style="max-width: 560px; margin: 0 auto; background: #FFFFFF; border-radius: 20px; overflow: hidden">
    <div style="padding: 18px 28px; background: #21202B; color: #19D7B7; font-size: 19px; font-weight: 700">Yieldband</div>
    <div style="padding: 28px">
      <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 1.25">{{ content.subject }}</h1>
      <p style="margin: 0; color: #585858">{{ content.body }}</p>
      {% for section in content.sections %}
      <div style="margin-top: 16px; padding: 14px 18px; border-radius: 16px; {{ 'background: #FFF5BD; color: #6B4F00' if section.is_warning else 'background: #F4F4F4' }}">
        <h2 style="margin: 0 0 4px; font-size: 15px">{{ section.title }}</h2>
        <table style="width: 100%; border-collapse: collapse; color: inherit; font-size: 14px">
          {% for label, value in section.rows %}
          <tr>
            <td style="padding: 3px 12px 3px 0">{{ label }}</td>
            <td style="padding: 3px 0; text-align: right; font-weight: 600">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
      </div>
      {% endfor %}
      <p style="margin: 24px 0">
        <a href="{{ url }}" style="display: inline-block; padding: 12px 28px; border-radius: 999px; background: #19D7B7; color: #070707; font-weight: 600; text-decoration: none">{{ content.action }}</a>
      </p>
      <p style="margin: 0; color: #585858; font-size: 13px">{{ content.note }}</p>
    </div>
  </div>
</body>
</html>
