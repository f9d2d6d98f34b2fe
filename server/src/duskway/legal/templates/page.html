<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0e1317" />
    <title>{% block title %}{% endblock %} · Duskway</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <p class="wordmark">DUSKWAY</p>
      <h1>{{ self.title() }}</h1>
      <p class="lead">{% block lead %}{% endblock %}</p>
    </header>
    <main>
      {% block content %}{% endblock %}
      <h2>Questions</h2>
      <p>Use the support link on Duskway’s page in the App Store or Google Play.</p>
    </main>
    <footer>
      <a href="privacy">Privacy policy</a>
      <a href="terms">Terms of use</a>
    </footer>
  </body>
</html>
