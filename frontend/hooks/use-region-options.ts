import {
  COUNTRY_CODES,
  COUNTY_CODES,
  type CountyCode,
  type RegionCode,
} from "@incotro/domain/regions";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { useLanguage } from "@/store/preferences";

interface RegionOption<Code> {
  value: Code;
  label: string;
  hint?: string;
}

interface RegionOptions {
  counties: RegionOption<CountyCode>[];
  /** Romania, its counties, then the other countries. */
  regions: RegionOption<RegionCode>[];
}

export function useRegionOptions(): RegionOptions {
  const { t } = useTranslation();
  const format = useFormat();
  const collator = new Intl.Collator(useLanguage());

  function named<Code extends RegionCode>(
    codes: readonly Code[],
    hint?: string,
  ): RegionOption<Code>[] {
    return codes
      .map((value) => ({ value, label: format.region(value), hint }))
      .sort((one, other) => collator.compare(one.label, other.label));
  }

  const counties = named(COUNTY_CODES);
  const abroad = COUNTRY_CODES.filter((code) => code !== "RO");
  const wholeCountry = t("terms.wholeCountry");
  return {
    counties,
    regions: [...named(["RO"], wholeCountry), ...counties, ...named(abroad, wholeCountry)],
  };
}
