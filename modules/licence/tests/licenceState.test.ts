import { FREE, nextLicence } from '../logic/licenceState';

const AT = '2026-01-01T00:00:00.000Z';
const pending = nextLicence(FREE, { type: 'ordered', orderCode: 'A' });
const pro = nextLicence(pending, { type: 'verified', orderCode: 'A', token: 't', at: AT });

test('an order goes from pending to pro', () => {
  expect(pending).toEqual({ state: 'pending', orderCode: 'A', token: null, verifiedAt: null });
  expect(pro).toEqual({ state: 'pro', orderCode: 'A', token: 't', verifiedAt: AT });
});

test('a refusal returns to free', () => {
  expect(nextLicence(pending, { type: 'refused', orderCode: 'A' })).toEqual(FREE);
  expect(nextLicence(pro, { type: 'refused', orderCode: 'A' })).toEqual(FREE);
});

test('another code can neither replace nor refuse a verified one', () => {
  expect(nextLicence(pro, { type: 'ordered', orderCode: 'B' })).toBe(pro);
  expect(nextLicence(pro, { type: 'refused', orderCode: 'B' })).toBe(pro);
});
