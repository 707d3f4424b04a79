import { compileStyles } from '../harness/compileStyles';

export default async function compileNativeStyles(): Promise<void> {
  process.env.NATIVE_STYLESHEET = await compileStyles('ios');
}
