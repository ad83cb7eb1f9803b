import { renderApp } from './render-app';

export async function openAsWorker(path, fields) {
  const worker = await server.createTempWorker(fields);
  return { worker, device: await renderApp({ user: worker, path }) };
}

export async function openAsStaff(path) {
  await renderApp({ user: await server.createStaff(), path });
}
