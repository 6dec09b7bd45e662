// Prints the version of ./package.json and its build number, as in "1.2.3 1002003".
// Gradle and Xcode run this on every build.
import {readFileSync} from 'node:fs';

const {version} = JSON.parse(readFileSync('package.json', 'utf8'));

if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
  console.error(
    `error: "version" in package.json must be three numbers below 1000, such as 1.2.3, but is "${version}".`,
  );
  process.exit(1);
}

const [major, minor, patch] = version.split('.').map(Number);
console.log(`${version} ${major * 1_000_000 + minor * 1_000 + patch}`);
