<article class="card" data-serial="{{ module.serial }}">
  <h3>{{ module.label }}</h3>
  <p class="muted">Serial <code>{{ module.serial }}</code> · Pairing code <code>{{ module.pairingCode }}</code></p>

  <dl id="report-{{ module.serial }}" data-live>
    <dt>Status</dt>
    <dd>{{ "Claimed" if module.claimed else "Not claimed" }}{{ " · waiting for a remote" if module.learning }}</dd>
    <dt>Climate</dt>
    <dd>{{ module.report.temp | tojson }} °C · {{ module.report.hum | tojson }} %RH</dd>
    {% for field in ["relay", "dac", "voltIn", "adc", "ct"] %}
    <dt>{{ field }}</dt>
    <dd>{{ module.report[field] | tojson }}</dd>
    {% endfor %}
  </dl>

  {% macro render_switch(name, label) %}
  <label><input type="checkbox" name="{{ name }}" {{ "checked" if module[name] }} /> {{ label }}</label>
  {% endmacro %}
  <div id="switches-{{ module.serial }}" class="switches" data-live>
    {{ render_switch("online", "Online") }}
    {{ render_switch("reportingEnabled", "Send events") }}
    {{ render_switch("dropAcks", "Drop acks") }}
    {{ render_switch("failCommands", "Fail commands") }}
    {{ render_switch("applianceOn", "IR appliance on") }}
    {{ render_switch("ignoreIr", "Appliance ignores IR") }}
  </div>

  <label class="field">
    Reply delay (ms)
    <input type="number" name="replyDelayMs" min="0" step="500" value="{{ module.replyDelayMs }}" />
  </label>
  <label class="field">
    Pinned values
    <input name="reportOverrides" list="override-examples" placeholder='For example {"temp": 9}'
      value="{{ module.reportOverrides | tojson | forceescape if module.reportOverrides }}" />
  </label>
  <div class="field">
    Remote, for Learn
    <div class="buttons">
      <button data-remote-button="on">On</button>
      <button data-remote-button="off">Off</button>
      <button data-remote-button="toggle">Toggle</button>
    </div>
  </div>
</article>
