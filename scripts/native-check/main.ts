import { checkAutolinking } from './check-autolinking';
import { checkBundles } from './check-bundles';
import { checkPrebuild } from './check-prebuild';

async function checkNativeBuilds(): Promise<void> {
  checkAutolinking();
  await checkPrebuild();
  checkBundles();
}

void checkNativeBuilds();
