export default async function stopEnvironment(): Promise<void> {
  await globalThis.stopE2eEnvironment();
}
