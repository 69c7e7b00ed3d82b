import { DeviceBillingGateway } from '@/gateways/billing/DeviceBillingGateway';

describe('DeviceBillingGateway', () => {
  it('never grants ownership', async () => {
    const billing = new DeviceBillingGateway();

    const outcomes = [await billing.purchase(), await billing.restore(), await billing.isOwned()];

    expect(outcomes).toEqual(['UNAVAILABLE', 'UNAVAILABLE', false]);
  });
});
