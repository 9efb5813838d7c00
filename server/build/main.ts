import { fileURLToPath } from 'node:url';
import { buildCatalogue } from '@lamplit/content';
import { buildServer } from './buildServer';

const catalogue = await buildCatalogue();
await buildServer(fileURLToPath(new URL('../dist', import.meta.url)), catalogue);
console.log(`Built server/dist with ${catalogue.length} passages.`);
