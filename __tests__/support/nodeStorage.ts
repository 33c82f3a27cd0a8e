export { nodeFileStore, nodeSqlReader } from '../../dev/node/storage';
