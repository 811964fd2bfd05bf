export { StructureEditor } from './StructureEditor';
