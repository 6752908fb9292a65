import { foldText } from "@incotro/domain/fold-text";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "./Button";
import { CheckRow } from "./CheckRow";
import { EmptyState } from "./EmptyState";
import { ListGroup } from "./ListGroup";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";
import type { Option } from "./types";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  picked: readonly Value[];
  multiple?: boolean;
  onPick: (value: Value) => void;
  onClose: () => void;
}

/** A shorter list is quicker to scan than to search. */
const SEARCHABLE_FROM = 10;

export function OptionSheet<Value>({
  title,
  options,
  picked,
  multiple,
  onPick,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const wanted = foldText(search);
  const matches = options.filter((option) => foldText(option.label).includes(wanted));
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      toolbar={
        options.length >= SEARCHABLE_FROM && (
          <TextField
            label={t("common.search")}
            placeholder={t("common.search")}
            hideLabel
            icon={Search}
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
      footer={multiple && <Button label={t("common.done")} onPress={onClose} />}
    >
      {matches.length === 0 ? (
        <EmptyState
          icon={Search}
          title={t("common.noMatch.title")}
          message={t("common.noMatch.message")}
        />
      ) : (
        <View role={multiple ? "group" : "radiogroup"} aria-label={title}>
          <ListGroup>
            {matches.map((option) => (
              <CheckRow
                key={String(option.value)}
                role={multiple ? "checkbox" : "radio"}
                option={option}
                checked={picked.includes(option.value)}
                onPress={() => onPick(option.value)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </Sheet>
  );
}
