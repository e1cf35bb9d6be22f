export { purgeDeletedAccounts as default } from '../services/safety/deletion.js';
