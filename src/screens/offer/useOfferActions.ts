import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { vCompanyName } from '../../api/generated/valibot.gen';
import { showToast } from '../../components/ToastHost';
import type { OfferRecord } from '../../domain/offer/compareOffers';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useAppDispatch } from '../../redux/hooks';
import { createOffer } from '../../redux/offers';

export type OfferAction = 'negotiate' | 'edit' | 'duplicate' | 'delete';

export function useOfferActions(): Record<OfferAction, (record: OfferRecord) => void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deleteOffer = useDeleteWithUndo('offer', t('offer.list.deleted'));
  return {
    negotiate: ({ id }) => navigation.navigate('ScriptForm', { offerId: id }),
    edit: ({ id }) => navigation.navigate('OfferForm', { offerId: id }),
    duplicate: ({ data }) => {
      const copyName = t('offer.list.copyName', { company: data.company });
      const company = v.safeParse(vCompanyName, copyName).success ? copyName : data.company;
      dispatch(createOffer({ ...data, company, isCurrentJob: false }));
      showToast(t('offer.list.duplicated'));
    },
    delete: ({ id }) => deleteOffer(id),
  };
}
