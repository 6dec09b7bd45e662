import {startCompanySite} from './startCompanySite.mjs';

const {url} = await startCompanySite(Number(process.env.PORT));
console.log(`The stand-in company site is at ${url}`);
