from farpanel.models import AuthToken, User
from farpanel.services.accounts.credentials import Credentials, reauthenticate_user
from farpanel.services.accounts.one_time_codes import CODE_LIFETIME
from farpanel.services.accounts.password_hashing import hash_password
from farpanel.services.accounts.sessions import revoke_sessions
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.live_events import LiveTopic, publish_live_event


def change_password(
    context: ServiceContext, auth_token: AuthToken, credentials: Credentials, new_password: str
) -> User:
    if credentials.is_empty and _is_recent_code_sign_in(context, auth_token):
        user = lock_account(context.session, auth_token)
    else:
        user = reauthenticate_user(context, auth_token, credentials)
    user.password_hash = hash_password(new_password)
    revoke_sessions(context, user, excluded_token=auth_token)
    publish_live_event(context.session, LiveTopic.ACCOUNT, user.id)
    context.session.commit()
    return user


def _is_recent_code_sign_in(context: ServiceContext, auth_token: AuthToken) -> bool:
    verified_at = auth_token.code_verified_at
    return verified_at is not None and context.get_now() - verified_at < CODE_LIFETIME
