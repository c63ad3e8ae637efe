import type { Mapping, Table } from "@/lib/transfer";

export interface MappingEditorProps {
  table: Table;
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}
