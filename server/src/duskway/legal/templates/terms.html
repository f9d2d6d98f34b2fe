{% extends "page.html" %}

{% block title %}Terms of use{% endblock %}

{% block lead %}
  These terms apply when you use the Duskway app, its VPN or Hidden Email. Our
  <a href="privacy">privacy policy</a> says what we store.
{% endblock %}

{% block content %}
  <h2>Plans</h2>
  <dl class="card">
    <div>
      <dt>Free</dt>
      <dd>The free locations, with no account and no data cap.</dd>
    </div>
    <div>
      <dt>Plus</dt>
      <dd>
        Every location and up to {{ max_alias_count }} Hidden Email aliases, on up to
        {{ max_device_count }} devices. One more device takes the place of the oldest.
      </dd>
    </div>
  </dl>

  <h2>Paying for Plus</h2>
  <p>
    Plus is a monthly or yearly subscription from the App Store or Google Play. The store shows the
    price before you buy, and charges your store account when you confirm.
  </p>
  <p>
    <strong>It renews automatically until you cancel.</strong> Cancel in your store account at least
    24 hours before the renewal, and you keep Plus to the end of the period you paid for. Deleting the
    app or your data doesn’t cancel it. The store handles refunds, and a refund ends Plus at once.
  </p>
  <p>
    When Plus ends, you can still use the free locations. Your aliases keep forwarding, and you can
    turn them off or delete them, but you can’t add new ones.
  </p>

  <h2>Using Duskway fairly</h2>
  <p>Follow the law where you are, and don’t use Duskway to:</p>
  <ul class="card">
    <li>Attack, defraud or harass anyone</li>
    <li>Send spam or malware</li>
    <li>Forward mail to an inbox whose owner doesn’t want it</li>
    <li>Resell the service or overload it</li>
  </ul>
  <p>We limit request and mail rates, and may turn off an alias or a login that breaks these rules.</p>

  <h2>What a VPN can’t do</h2>
  <p>
    Duskway encrypts the traffic between your phone and our server, and hides your IP address from
    the sites you visit. Sites can still recognise you when you sign in, or by their cookies. Some
    networks block VPNs, and some sites block VPN addresses or e-mail aliases.
  </p>
  <p>
    A deleted alias can’t be restored. Before you delete one, change the address on any account that
    uses it.
  </p>

  <h2>Availability and liability</h2>
  <p>
    Locations can change, and the service can be interrupted. As far as the law allows, we provide
    Duskway as it is and aren’t liable for indirect losses. Nothing here limits your rights as a
    consumer.
  </p>
  <p>If these terms change, the new version appears on this page.</p>
{% endblock %}
