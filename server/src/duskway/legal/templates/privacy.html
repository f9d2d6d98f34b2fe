{% extends "page.html" %}

{% block title %}Privacy policy{% endblock %}

{% block lead %}
  Duskway works without an account. We keep no record of what you do online, we don’t sell data,
  and we don’t track you across apps or websites.
{% endblock %}

{% block content %}
  <h2>What we never store</h2>
  <ul class="card never">
    <li>Your IP address</li>
    <li>The sites you visit and the names you look up</li>
    <li>When or where you connect, or how much data you use</li>
    <li>Your name, phone number, card details or advertising ID</li>
    <li>A copy or a log of the mail we have delivered</li>
  </ul>

  <h2>What we store for every device</h2>
  <dl class="card">
    <div>
      <dt>A random device ID</dt>
      <dd>The app makes it up. It says nothing about you or your phone.</dd>
      <dd class="retention">Kept until you delete your data</dd>
    </div>
    <div>
      <dt>Up to two VPN logins</dt>
      <dd>
        Each is a random username, a scrambled form of its password, and an expiry date. The date
        shows the day on which the login was issued, which happens about once a month.
      </dd>
      <dd class="retention">Kept until replaced, for {{ credential_days }} days at most</dd>
    </div>
  </dl>

  <h2>If you subscribe</h2>
  <dl class="card">
    <div>
      <dt>Your subscription</dt>
      <dd>
        The store’s reference number, the plan, its end date, whether it renews, and up to
        {{ max_device_count }} device IDs that use it. Apple or Google takes the payment. We ask
        them whether the subscription is active, and we send them nothing about your use of Duskway.
      </dd>
      <dd class="retention">
        Kept while a device or an alias uses it. If only the store tells us about it, until 60 days
        after it ends
      </dd>
    </div>
    <div>
      <dt>Your Hidden Email aliases</dt>
      <dd>
        Each alias, when you made it and whether it is on. Its label and the inbox it forwards to
        are encrypted. So is the address of each person who writes to it, which we need to send your
        replies.
      </dd>
      <dd class="retention">Kept until you delete the alias</dd>
    </div>
    <div>
      <dt>Fingerprints that prevent unwanted mail</dt>
      <dd>
        One of each alias, so that nobody else ever gets it. One of each inbox, so that we send its
        notice only once and remember if it asked us to stop. Neither contains the address.
      </dd>
      <dd class="retention">
        An alias’s is kept permanently; an inbox’s, no longer than your subscription record
      </dd>
    </div>
  </dl>

  <h2>Only if you turn it on</h2>
  <dl class="card">
    <div>
      <dt>Anonymous counts</dt>
      <dd>
        How often things such as “app opened” happened, sent at most once a day without your device
        ID. We keep only one total a day for all users together.
      </dd>
    </div>
    <div>
      <dt>Crash reports</dt>
      <dd>
        The error, the app’s version and the kind of phone system, sent without your device ID. We
        remove addresses and identifiers before we store a report.
      </dd>
      <dd class="retention">Kept for {{ crash_report_days }} days</dd>
    </div>
  </dl>

  <h2>What passes through</h2>
  <p>
    Our servers see your IP address while they answer the app or carry your connection, and never
    write it down. To limit abuse, we count requests under a scrambled code that expires within an
    hour. The Geo IP check uses a database on our own server.
  </p>
  <p>
    To carry your traffic, a VPN server holds your VPN username and the addresses you are talking to
    in its memory. It forgets those addresses within minutes, or about two hours if a connection is
    cut off. It also remembers recently looked-up names for a while, without who asked. None of this
    is written down.
  </p>
  <p>
    Mail to an alias waits on our mail server only until it is delivered. We give up on a delivery
    after five days. Software checks and readdresses it on the way, and counts each alias’s mail per
    hour, in memory only, to limit abuse.
  </p>

  <h2>What could be linked</h2>
  <p>
    Someone who had both our database and its key could link a subscriber’s inbox to a VPN username,
    and the store knows whose subscription a reference number is. Neither leads to any browsing,
    because we have no record of it.
  </p>

  <h2>Your choices</h2>
  <p>
    <strong>What we store</strong> in Settings shows what we hold for your device.
    <strong>Delete my data</strong> removes the device ID and its VPN logins at once, and your aliases
    unless you choose to keep them. Older copies remain in our database’s files and our backups until
    those are overwritten. Deleting your data doesn’t cancel a subscription; only your store can do that.
  </p>
  <p>Your settings, favourites, trusted networks and session timer stay on your phone.</p>
{% endblock %}
