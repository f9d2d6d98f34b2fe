<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Forwarding to your inbox · Duskway</title>
    <style>
      {% include "stop_page.css" %}
    </style>
  </head>
  <body class="{{ state }}">
    <header>DUSKWAY</header>
    <main>
      <div class="emblem" aria-hidden="true">
        <svg viewBox="0 0 24 24">
          {% if state == "stopped" %}
          <circle cx="12" cy="12" r="9" />
          <path d="m8 12.5 2.8 2.7L16 9.5" />
          {% elif state == "unknown" %}
          <circle cx="12" cy="12" r="9" />
          <path d="M12 7.5V13m0 3.4v.1" />
          {% else %}
          <rect x="2.5" y="5" width="19" height="14" rx="2.5" />
          <path d="m3 7.5 9 6 9-6" />
          {% endif %}
        </svg>
      </div>

      {% if state == "active" %}
      <h1>Stop forwarding to your inbox?</h1>
      <p>
        Someone chose your inbox for Hidden Email in the Duskway app. If that was you, you can close
        this page.
      </p>
      {% elif state == "stopped" %}
      <h1>Forwarding has stopped</h1>
      <p>This person’s aliases no longer reach your inbox, and only you can change that.</p>
      {% elif state == "allowed" %}
      <h1>Forwarding is allowed again</h1>
      <p>To get mail again, open Hidden Email in the Duskway app and turn the alias on.</p>
      {% else %}
      <h1>This link doesn’t work</h1>
      <p>
        The aliases behind it may have been deleted. If mail still arrives, check that you copied
        the whole link from our e-mail.
      </p>
      {% endif %}

      {% if addresses %}
      <h2>{{ "Alias" if addresses | length == 1 else "Aliases" }} for your inbox</h2>
      <ul>
        {% for address in addresses %}
        <li>{{ address }}</li>
        {% endfor %}
      </ul>
      {% endif %}

      {% if state == "active" %}
      <form method="post">
        <button class="primary">Stop forwarding</button>
        <small>This also blocks new aliases from the same person. You can undo it here.</small>
      </form>
      {% elif state == "stopped" %}
      <form method="post">
        <button name="allow" value="true">Allow forwarding again</button>
      </form>
      {% endif %}
    </main>
  </body>
</html>
