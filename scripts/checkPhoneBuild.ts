/** `npm run check:phone-build`: what can be verified of a phone build without a native toolchain. */
import './phoneBuild/nativeConfig.check';
import './phoneBuild/bundles.check';
