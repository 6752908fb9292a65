import type { TransportRequest } from "@incotro/domain/requests";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { RequestUnavailable } from "@/app/requests/RequestUnavailable";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Page } from "@/components/ui/Page";
import { useDraftForm } from "@/hooks/drafts";
import { useEditRequest, useRequest } from "@/hooks/requests";
import { useServices } from "@/hooks/services";
import { useUnsavedGuard } from "@/hooks/use-unsaved-guard";
import { isRefusal } from "@/services/api-error";
import { removePhotoFiles } from "@/services/outbox-photos";
import { draftOf } from "@/utils/request-draft";
import { CargoFields } from "./CargoFields";
import { CheckFieldsNote } from "./CheckFieldsNote";
import { DescriptionFields } from "./DescriptionFields";
import { RouteFields, StreetFields } from "./RouteFields";
import { WhenFields } from "./WhenFields";

interface EditFormProps {
  request: TransportRequest;
}

/** One page and not three steps, since an edit is mostly of one thing. */
function EditForm({ request }: EditFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoFiles } = useServices();
  const edit = useEditRequest(request.id);
  const [published] = useState(() =>
    draftOf(
      request,
      request.photos.map((url) => ({ url })),
    ),
  );
  const form = useDraftForm(() => published, {
    storedStart: request.dateFrom,
    refusedFields: isRefusal(edit.error) ? edit.error.fields : undefined,
  });
  const { draft, checked } = form;

  useUnsavedGuard(draft !== published && !edit.isSuccess);
  useEffect(() => {
    if (edit.isSuccess) navigation.goBack();
  }, [navigation, edit.isSuccess]);

  const removeAddedFiles = useEffectEvent(() => void removePhotoFiles(photoFiles, draft.photos));
  useEffect(() => () => removeAddedFiles(), []);

  function save(): void {
    form.showErrors(true);
    if (checked.ok) edit.mutate({ ...checked.value, photos: draft.photos });
  }

  return (
    <Page
      title={t("request.edit")}
      subtitle={t(`terms.requestType.${request.type}`)}
      footer={
        <>
          {form.showsErrors && !checked.ok ? (
            <CheckFieldsNote />
          ) : (
            <ErrorBanner error={edit.error} />
          )}
          <Button label={t("common.save")} busy={edit.isPending} onPress={save} />
        </>
      }
    >
      {request.offerCount > 0 && <Banner message={t("request.editAffectsOffers")} />}
      {request.needsNewDates && <WhenFields form={form} />}
      <CargoFields form={form} />
      <RouteFields form={form} />
      {!request.needsNewDates && <WhenFields form={form} />}
      <StreetFields form={form} />
      <DescriptionFields form={form} />
    </Page>
  );
}

export function EditRequest({ route }: ScreenProps<"EditRequest">): ReactElement {
  const query = useRequest(route.params.requestId);
  return query.data ? <EditForm request={query.data} /> : <RequestUnavailable query={query} />;
}
