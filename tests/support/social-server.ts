// A server with a social login provider, as a program, for the phone tests. It prints its address.
import { startSocialProvider } from './identity';
import { World } from './world';

const provider = await startSocialProvider();
const world = await World.create(provider.environment);
provider.trust(world.url);
process.once('SIGTERM', () => void world.close().finally(provider.close));
console.log(world.url);
