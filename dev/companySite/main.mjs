import {startCompanySite} from './startCompanySite.mjs';

const {url} = await startCompanySite(
  Number(process.env.PORT),
  process.env.HOST,
);
console.log(`The stand-in company site is at ${url}`);
