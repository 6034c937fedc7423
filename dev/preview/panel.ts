import { type Faults, FAULTS_PATH, faultsSchema } from '@dev/backend/faults';
import type { SwitchableNetwork } from '@dev/standIns/switchableNetwork';

const FAULT_SWITCHES: { label: string; faults: Faults }[] = [
  // Throttled, because a browser drops the unread bytes of a failed response.
  { label: 'Fail after 200 KB', faults: { failAfterBytes: 200_000, bytesPerSecond: 300_000 } },
  { label: 'Slow link (50 KB/s)', faults: { bytesPerSecond: 50_000 } },
  { label: 'Stall after 200 KB', faults: { stallAfterBytes: 200_000 } },
  { label: 'Refuse (503)', faults: { errorStatus: 503 } },
  { label: 'Login page', faults: { loginPage: true } },
  { label: 'Ignore Range', faults: { ignoreRange: true } },
  { label: 'Wrong checksum', faults: { wrongChecksum: true } },
];

/** The panel is in the page around the app's frame. It is absent if the app is opened directly. */
function findPanelElement<Element extends HTMLElement>(id: string): Element | null {
  return window.parent.document.querySelector<Element>(`#${id}`);
}

function connectOfflineSwitch(network: SwitchableNetwork): void {
  const offlineSwitch = findPanelElement<HTMLInputElement>('offline');
  const updateNetwork = (): void =>
    network.setIsConnected(navigator.onLine && !offlineSwitch?.checked);

  if (offlineSwitch) offlineSwitch.onchange = updateNetwork;
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  updateNetwork();
}

async function connectFaultSwitches(container: HTMLElement, faultsUrl: string): Promise<void> {
  const activeFaults = faultsSchema.parse(await (await fetch(faultsUrl)).json());
  const switches = FAULT_SWITCHES.map(({ label, faults }) => {
    const checkbox = document.createElement('input');
    checkbox.type = 'checkbox';
    checkbox.checked = Object.entries(faults).some(
      ([name, value]) => activeFaults[name as keyof Faults] === value,
    );
    const element = document.createElement('label');
    element.append(checkbox, label);
    return { faults, checkbox, element };
  });

  container.replaceChildren(...switches.map(({ element }) => element));
  container.onchange = () => {
    const selectedFaults = switches
      .filter(({ checkbox }) => checkbox.checked)
      .map(({ faults }) => faults);
    const body = JSON.stringify(Object.assign({}, ...selectedFaults));
    return fetch(faultsUrl, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body,
    });
  };
}

async function eraseAppData(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    if (name) indexedDB.deleteDatabase(name);
  }
  location.reload();
}

export async function connectPanel(
  catalogueUrl: string,
  network: SwitchableNetwork,
): Promise<void> {
  connectOfflineSwitch(network);

  const [faultList, relaunchButton, eraseButton] = ['faults', 'relaunch', 'erase'].map(id =>
    findPanelElement(id),
  );
  if (!faultList || !relaunchButton || !eraseButton) return;
  relaunchButton.onclick = () => location.reload();
  eraseButton.onclick = eraseAppData;
  await connectFaultSwitches(faultList, catalogueUrl + FAULTS_PATH);
}
