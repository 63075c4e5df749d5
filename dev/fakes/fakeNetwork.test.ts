import { createFakeBackend, TEST_API_URL } from '../../test/backend/fakeBackend';
import { createPendingResponse } from '../../test/backend/responses';
import { flushPromises } from '../../test/support/flushPromises';
import { createFakeDevice } from './fakeDevice';
import { createFakeNetwork } from './fakeNetwork';

function createConnection() {
  const device = createFakeDevice();
  const backend = createFakeBackend();
  return { device, backend, network: createFakeNetwork(device, backend.transport) };
}

describe('fake network', () => {
  it('rejects a request while offline', async () => {
    const { device, network } = createConnection();

    device.updateState({ connectionType: 'none' });

    await expect(network.fetch(new Request(`${TEST_API_URL}/notices`))).rejects.toThrow('offline');
  });

  it('rejects a pending request when the connection is lost', async () => {
    const { device, backend, network } = createConnection();
    backend.overrideRoute('GET /notices', createPendingResponse);
    const response = network.fetch(new Request(`${TEST_API_URL}/notices`));
    await flushPromises();

    device.updateState({ connectionType: 'none' });

    await expect(response).rejects.toThrow('the connection was lost');
  });

  it('closes an open socket abnormally when the connection is lost', async () => {
    const { device, network } = createConnection();
    const onClose = jest.fn();
    network.openWebSocket('wss://city.test/push/stream').onclose = ({ code }) => onClose(code);
    await flushPromises();

    device.updateState({ connectionType: 'none' });
    await flushPromises();

    expect(onClose.mock.calls).toEqual([[1006]]);
  });
});
