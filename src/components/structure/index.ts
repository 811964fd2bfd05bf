export { StructureEditor, type StructureEditorProps } from './StructureEditor';
