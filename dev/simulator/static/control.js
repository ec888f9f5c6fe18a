const REFRESH_INTERVAL_MS = 1000;

const errorBanner = document.getElementById("error");

async function sendRequest(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
}

async function runAction(action) {
  try {
    await action();
    errorBanner.hidden = true;
  } catch (error) {
    errorBanner.textContent = error.message;
    errorBanner.hidden = false;
  }
}

function getModulePath(element) {
  return `/control/devices/${element.closest("[data-serial]").dataset.serial}`;
}

function parseInputValue(input) {
  if (input.type === "checkbox") {
    return input.checked;
  }
  return input.type === "number" ? Number(input.value) : JSON.parse(input.value.trim() || "{}");
}

async function refreshLiveRegions() {
  const response = await fetch("/");
  const page = new window.DOMParser().parseFromString(await response.text(), "text/html");
  for (const region of document.querySelectorAll("[data-live]")) {
    const updatedRegion = page.getElementById(region.id);
    // Replacing an unchanged region would lose the focus and the text selection in it.
    if (updatedRegion && !updatedRegion.isEqualNode(region)) {
      region.replaceWith(updatedRegion);
    }
  }
}

document.addEventListener("change", ({ target }) => {
  if (target.matches("[data-serial] input")) {
    runAction(() => sendRequest("PATCH", getModulePath(target), { [target.name]: parseInputValue(target) }));
  }
});

document.addEventListener("click", ({ target }) => {
  const button = target.dataset.remoteButton;
  if (button) {
    runAction(() => sendRequest("POST", `${getModulePath(target)}/ir-signal`, { button }));
  }
});

document.getElementById("add-module").addEventListener("submit", (event) => {
  event.preventDefault();
  runAction(async () => {
    await sendRequest("POST", "/control/devices", Object.fromEntries(new FormData(event.target)));
    window.location.reload();
  });
});

setInterval(() => {
  refreshLiveRegions().then(
    () => document.body.classList.remove("disconnected"),
    () => document.body.classList.add("disconnected"),
  );
}, REFRESH_INTERVAL_MS);
