export default async function stopApi() {
  await globalThis.testApi.stop();
}
