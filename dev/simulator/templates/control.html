<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farpanel simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="{{ url_for('static', filename='control.css') }}" />
    <script type="module" src="{{ url_for('static', filename='control.js') }}"></script>
  </head>
  <body>
    <header>
      <h1>Farpanel simulator</h1>
      <p class="muted">Plays the relay server and its modules, and captures the server's e-mails and pushes.</p>
    </header>
    <p id="error" role="alert" hidden></p>

    <main>
      <h2>Modules</h2>
      <div class="modules">
        {% for module in modules %}{% include "module.html" %}{% endfor %}
        <form id="add-module" class="card">
          <h3>Add a module</h3>
          <label class="field">Serial <input name="serial" required pattern="[0-9A-F]{12}" placeholder="12 characters, 0-9 and A-F" /></label>
          <label class="field">Pairing code <input name="pairingCode" required pattern="[0-9]{6}" placeholder="6 digits" /></label>
          <label class="field">
            Site
            <select name="profile">
              <option value="testBench">Test bench</option>
              <option value="coldRoom">Cold room</option>
              <option value="greenhouse">Greenhouse</option>
              <option value="pumpHouse">Pump house</option>
            </select>
          </label>
          <button>Add module</button>
        </form>
      </div>
      <datalist id="override-examples">
        <option value='{"temp": 9}'>Temperature 9 °C</option>
        <option value='{"temp": null}'>Unreadable temperature</option>
        <option value='{"voltIn": [true, true]}'>Voltage on both inputs</option>
        <option value='{"ct": [0.5, 0]}'>0.5 A on CT 1</option>
      </datalist>
    </main>

    <aside>
      <section id="emails" data-live>
        <h2>E-mails</h2>
        {% for email in emails | reverse %}
        <article class="card">
          <h3>{{ email.subject }}</h3>
          <p class="muted">To {{ email.to }}</p>
          <p class="message">{{ email.body }}</p>
        </article>
        {% else %}
        <p class="muted">Sign-in codes, invitations and alarm e-mails appear here.</p>
        {% endfor %}
      </section>
      <section id="pushes" data-live>
        <h2>Pushes</h2>
        {% for push in pushes | reverse %}
        <article class="card">
          <h3>{{ push.title }}</h3>
          <p class="muted">To {{ push.token | truncate(32) }}</p>
          <p class="message">{{ push.body }}</p>
        </article>
        {% else %}
        <p class="muted">Alarm pushes appear here once a phone has signed in.</p>
        {% endfor %}
      </section>
    </aside>
  </body>
</html>
