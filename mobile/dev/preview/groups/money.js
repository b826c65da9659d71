export { createMoneyAdapters as createMoneyPreviewAdapters } from '../../../src/adapters/groups/money';
