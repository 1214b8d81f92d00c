import { createDevice, createSignedInDevice, renderApp } from '../../dev/testing/render-app';

test.each(['/unknown/link', '/settings'])('signed out, the link %s opens sign-in', async (url) => {
  const app = await renderApp(createDevice(), url);

  expect(app.getPathname()).toBe('/sign-in');
});

test('signed in, an unknown link opens Home', async () => {
  const app = await renderApp(createSignedInDevice(), '/unknown/link');

  expect(app.getPathname()).toBe('/');
});

test('signed in, the link /sign-in opens Home', async () => {
  const app = await renderApp(createSignedInDevice(), '/sign-in');

  expect(app.getPathname()).toBe('/');
});
