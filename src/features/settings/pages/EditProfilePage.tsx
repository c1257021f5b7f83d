import type { PageProps } from "core/navigation/routes";
import { ProfileFields } from "features/auth/components/ProfileFields";
import { useProfileForm } from "features/auth/hooks/use-profile-form";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { FormScreen } from "shared/components/FormScreen";
import { Notice } from "shared/components/Notice";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { showToast } from "shared/utils/toast";

export const EditProfilePage = ({ navigation }: PageProps<"EditProfile">) => {
  const form = useProfileForm(handleSaved);
  const allowLeaving = useDiscardGuard(form.formik.dirty);

  function handleSaved() {
    showToast("Profile saved", { tone: "success" });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<DetailHeader title="Edit profile" />}
      footer={
        <>
          <Notice tone="error" message={form.formError} />
          <Button label="Save" isBusy={form.formik.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
};
