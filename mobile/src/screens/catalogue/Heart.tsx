import type { Product } from '@gold-shop/core/catalogue/schemas';
import type { ReactElement } from 'react';
import { favouritesApi } from '../../api/favourites';
import { failureText } from '../../components/failureText';
import { usePrompts } from '../../components/Prompts';
import { IconButton } from '../../components/ui/IconButton';
import { useWords } from '../../i18n/useWords';
import { tick } from '../../platform/feedback';
import { useSignInFirst } from '../../session/useSignInFirst';
import { useUser } from '../../store/hooks';

/** Adds or removes a favourite. A visitor signs in first, and the product is then added. */
export function Heart({ product, onCard }: { product: Product; onCard?: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { toast } = usePrompts();
  const signInFirst = useSignInFirst();
  const [setFavourite, { isLoading }] = favouritesApi.useSetFavouriteMutation();
  const { isFavourite } = favouritesApi.useFavouritesQuery(undefined, {
    skip: useUser() === null,
    // A heart mounts with every card that scrolls into view.
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({
      isFavourite: currentData?.some(({ id }) => id === product.id) ?? false,
    }),
  });

  const save = async (favourite: boolean): Promise<void> => {
    tick();
    const { error } = await setFavourite({ product, favourite });
    if (error) return toast(failureText(words, error), { failed: true });
    if (favourite) return toast(t('catalogue.favourites.added'));
    toast(t('catalogue.favourites.removed'), {
      action: { label: t('catalogue.undo'), onPress: () => void save(true) },
    });
  };
  const toggle = (): void => {
    // Two requests under way could reach the shop in either order.
    if (!isLoading) signInFirst(() => void save(!isFavourite));
  };

  const action = t(isFavourite ? 'catalogue.favourites.remove' : 'catalogue.favourites.add');
  return (
    <IconButton
      bare={onCard}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      tone={isFavourite ? 'down' : 'text'}
      label={onCard ? `${action}: ${product.name}` : action}
      onPress={toggle}
    />
  );
}
