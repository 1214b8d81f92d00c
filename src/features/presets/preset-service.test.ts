import { buildPreset } from '../../../dev/testing/presets';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/render-app';
import { startServices } from '../../../dev/testing/start-services';
import { DEFAULT_FIELDS } from './preset-fields';

let device;
let app;

function savePreset(name, presetId) {
  return app.presets.savePreset({ ...DEFAULT_FIELDS, name }, presetId);
}

function listLocalNames() {
  return app.presets.store.getState().presets.map(({ name }) => name);
}

function listServerNames() {
  return device.api.send(device.user, 'GET /presets').presets.map(({ name }) => name);
}

async function setConnected(isConnected) {
  device.adapters.network.setConnected(isConnected);
  await advanceTime(0);
}

beforeEach(async () => {
  device = createSignedInDevice();
  app = await startServices(device);
});

afterEach(() => app.kill());

test('offline changes survive a restart and reach the server in order', async () => {
  await setConnected(false);
  const [firstId, secondId] = ['A', 'B', 'C'].map((name) => savePreset(name));
  savePreset('A2', firstId);
  app.presets.movePreset(2, 0);
  app.presets.deletePreset(secondId);
  await advanceTime(0);
  app.kill();

  app = await startServices(device);
  expect(listLocalNames()).toEqual(['C', 'A2']);
  await setConnected(true);
  expect(listServerNames()).toEqual(['C', 'A2']);
});

test('a creation whose response was lost is listed once', async () => {
  device.adapters.http.injectFault('POST /presets', 'lostResponse', 2);
  savePreset('A');
  await advanceTime(0);
  await app.presets.query.invalidate();
  expect(listLocalNames()).toEqual(['A']);
});

test('a preset stays listed between its acknowledgement and the next pull', async () => {
  device.adapters.http.injectFault('GET /presets', 'lostRequest');
  savePreset('A');
  await advanceTime(0);
  expect(app.presets.store.getState().presets).toMatchObject([{ name: 'A', isPending: false }]);
});

test('a pending reorder keeps a preset that another device added', async () => {
  ['A', 'B'].forEach((name) => savePreset(name));
  await advanceTime(0);
  device.adapters.http.injectFault('PUT /presets', { status: 503 });
  app.presets.movePreset(0, 1);
  device.api.send(device.user, 'POST /presets', buildPreset({ name: 'C' }));
  await app.presets.query.invalidate();
  expect(listLocalNames()).toEqual(['B', 'A', 'C']);
});

test('saving an edit of a preset that another device deleted creates it again', async () => {
  const presetId = savePreset('A');
  await advanceTime(0);
  device.api.send(device.user, `DELETE /presets/${presetId}`);
  await app.presets.query.invalidate();
  savePreset('A2', presetId);
  await advanceTime(0);
  expect(listServerNames()).toEqual(['A2']);
});

test('with 50 presets, a creation is refused and an edit is not', async () => {
  await setConnected(false);
  const presetIds = Array.from({ length: 50 }, (_, index) => savePreset(`Preset ${index}`));
  expect(presetIds).not.toContain(null);
  expect(savePreset('One more')).toBeNull();
  expect(savePreset('Renamed', presetIds[0])).toBe(presetIds[0]);
});

test('the list is pulled on foreground', async () => {
  device.adapters.lifecycle.setForeground(false);
  device.api.send(device.user, 'POST /presets', buildPreset());
  device.adapters.lifecycle.setForeground(true);
  await advanceTime(0);
  expect(listLocalNames()).toEqual(['Thesis']);
});
