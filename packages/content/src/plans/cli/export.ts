import { buildCatalogue } from '../../catalogue'

console.log(JSON.stringify(buildCatalogue()))
