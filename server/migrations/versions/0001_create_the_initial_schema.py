"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "claim_releases",
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("serial", name=op.f("pk_claim_releases")),
    )
    op.create_table(
        "hourly_readings",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("adc0_unit", sa.Text(), nullable=False),
        sa.Column("adc1_unit", sa.Text(), nullable=False),
        sa.Column("temp0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hum0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("ct0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("ct1_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("adc0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("adc1_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("temp0_minimum", sa.Double(), nullable=True),
        sa.Column("temp0_maximum", sa.Double(), nullable=True),
        sa.Column("temp0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("hum0_minimum", sa.Double(), nullable=True),
        sa.Column("hum0_maximum", sa.Double(), nullable=True),
        sa.Column("hum0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("ct0_minimum", sa.Double(), nullable=True),
        sa.Column("ct0_maximum", sa.Double(), nullable=True),
        sa.Column("ct0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("ct1_minimum", sa.Double(), nullable=True),
        sa.Column("ct1_maximum", sa.Double(), nullable=True),
        sa.Column("ct1_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("adc0_minimum", sa.Double(), nullable=True),
        sa.Column("adc0_maximum", sa.Double(), nullable=True),
        sa.Column("adc0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("adc1_minimum", sa.Double(), nullable=True),
        sa.Column("adc1_maximum", sa.Double(), nullable=True),
        sa.Column("adc1_sum", sa.Double(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("device_id", "started_at", "adc0_unit", "adc1_unit", name=op.f("pk_hourly_readings")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "readings",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("adc0_unit", sa.Text(), nullable=False),
        sa.Column("adc1_unit", sa.Text(), nullable=False),
        sa.Column("temp0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hum0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("ct0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("ct1_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("adc0_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("adc1_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("temp0_minimum", sa.Double(), nullable=True),
        sa.Column("temp0_maximum", sa.Double(), nullable=True),
        sa.Column("temp0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("hum0_minimum", sa.Double(), nullable=True),
        sa.Column("hum0_maximum", sa.Double(), nullable=True),
        sa.Column("hum0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("ct0_minimum", sa.Double(), nullable=True),
        sa.Column("ct0_maximum", sa.Double(), nullable=True),
        sa.Column("ct0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("ct1_minimum", sa.Double(), nullable=True),
        sa.Column("ct1_maximum", sa.Double(), nullable=True),
        sa.Column("ct1_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("adc0_minimum", sa.Double(), nullable=True),
        sa.Column("adc0_maximum", sa.Double(), nullable=True),
        sa.Column("adc0_sum", sa.Double(), server_default="0", nullable=False),
        sa.Column("adc1_minimum", sa.Double(), nullable=True),
        sa.Column("adc1_maximum", sa.Double(), nullable=True),
        sa.Column("adc1_sum", sa.Double(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("device_id", "started_at", "adc0_unit", "adc1_unit", name=op.f("pk_readings")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_table(
        "scheduler_heartbeats",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scheduler_heartbeats")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("alarm_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("firmware", sa.Text(), nullable=False),
        sa.Column(
            "conn_type", sa.Enum("ap", "modem", name="connectiontype", native_enum=False, length=32), nullable=False
        ),
        sa.Column("ssid", sa.Text(), nullable=True),
        sa.Column("connection_applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=True),
        sa.Column("report_values", postgresql.ARRAY(sa.Double(), dimensions=1), nullable=False),
        sa.Column("outage_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("steady_ranges", postgresql.ARRAY(sa.Double(), dimensions=2), nullable=True),
        sa.Column("steady_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_operator_id", sa.Uuid(), nullable=True),
        sa.Column("last_operated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_devices_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("serial", name=op.f("uq_devices_serial")),
        postgresql_with={"fillfactor": 50},
    )
    op.create_index(
        op.f("ix_devices_is_shared"), "devices", ["is_shared"], unique=True, postgresql_where=sa.text("is_shared")
    )
    op.create_index(op.f("ix_devices_owner_id"), "devices", ["owner_id"], unique=False)
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "relay",
                "dac",
                "ir",
                "voltIn",
                "adc",
                "ct",
                "temp",
                "hum",
                name="channelkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("on_text", sa.Text(), nullable=False),
        sa.Column("off_text", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("scale_min", sa.Double(), nullable=False),
        sa.Column("scale_max", sa.Double(), nullable=False),
        sa.Column("linked_ct_index", sa.Integer(), nullable=True),
        sa.Column("ct_threshold", sa.Double(), nullable=False),
        sa.Column("confirm_before_switching", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ir_on", sa.Boolean(), nullable=True),
        sa.Column("ir_on_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ir_on_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fault_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fault_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_channels_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
        sa.UniqueConstraint("device_id", "kind", "index", name=op.f("uq_channels_device_id_kind_index")),
    )
    op.create_index(
        op.f("ix_channels_fault_due_at"),
        "channels",
        ["fault_due_at"],
        unique=False,
        postgresql_where=sa.text("fault_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_channels_ir_on_due_at"),
        "channels",
        ["ir_on_due_at"],
        unique=False,
        postgresql_where=sa.text("ir_on_due_at IS NOT NULL"),
    )
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("readings", "alarms", "history", name="exportkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "running", "done", "failed", "expired", name="exportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_cleanup_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_exports_device_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_exports_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
    )
    op.create_index(op.f("ix_exports_device_id"), "exports", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_exports_next_attempt_at"),
        "exports",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_exports_user_id"), "exports", ["user_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_invitations_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("device_id", "email", name=op.f("uq_invitations_device_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "operator", name="role", native_enum=False, length=32), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_memberships_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("device_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform", sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32), nullable=False
        ),
        sa.Column("notifications_allowed", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_token_id", sa.Uuid(), nullable=True),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_token_id"], ["auth_tokens.id"], name=op.f("fk_push_tokens_auth_token_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_auth_token_id"), "push_tokens", ["auth_token_id"], unique=False)
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "alarm_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum("above", "below", "on", "off", name="alarmcondition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column("deadband", sa.Double(), nullable=False),
        sa.Column("hold_sec", sa.Integer(), nullable=False),
        sa.Column("repeat_min", sa.Integer(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("shelved_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hold_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hold_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hold_peak_value", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_alarm_rules_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_alarm_rules_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarm_rules")),
    )
    op.create_index(op.f("ix_alarm_rules_channel_id"), "alarm_rules", ["channel_id"], unique=False)
    op.create_index(op.f("ix_alarm_rules_device_id"), "alarm_rules", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_alarm_rules_hold_due_at"),
        "alarm_rules",
        ["hold_due_at"],
        unique=False,
        postgresql_where=sa.text("hold_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_alarm_rules_shelved_until"),
        "alarm_rules",
        ["shelved_until"],
        unique=False,
        postgresql_where=sa.text("shelved_until IS NOT NULL"),
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "set", "setAnalog", "irSend", "irLearn", "config", name="commandtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Integer(), nullable=True),
        sa.Column(
            "conn_type", sa.Enum("ap", "modem", name="connectiontype", native_enum=False, length=32), nullable=True
        ),
        sa.Column("ssid", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "done", "failed", "timeout", name="commandstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "skip_reason",
            sa.Enum("alreadyOn", "alreadyOff", name="commandskipreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "deviceError",
                "deviceOffline",
                "relayServerUnavailable",
                "irCodeMissing",
                "irStateUnknown",
                "irStateUnchanged",
                "irCodeNotCaptured",
                "canceled",
                name="commandfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "ir_slot", sa.Enum("on", "off", "toggle", name="irslot", native_enum=False, length=32), nullable=True
        ),
        sa.Column("payload", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("leased_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_commands_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_commands_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(
        op.f("ix_commands_channel_id_sequence_number"), "commands", ["channel_id", "sequence_number"], unique=False
    )
    op.create_index(op.f("ix_commands_device_id_status"), "commands", ["device_id", "status"], unique=False)
    op.create_index(
        op.f("ix_commands_expires_at"),
        "commands",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "favorite_channels",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_favorite_channels_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorite_channels_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "channel_id", name=op.f("pk_favorite_channels")),
    )
    op.create_index(op.f("ix_favorite_channels_channel_id"), "favorite_channels", ["channel_id"], unique=False)
    op.create_table(
        "history_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "command",
                "lateAck",
                "alarmRaised",
                "alarmAcknowledged",
                "alarmNoteSaved",
                "alarmCleared",
                "deviceAdded",
                "deviceRenamed",
                "deviceOffline",
                "deviceOnline",
                "channelAdded",
                "channelEdited",
                "channelDeleted",
                "irCodeSaved",
                "irCodeRemoved",
                "ruleAdded",
                "ruleEdited",
                "ruleEnabled",
                "ruleDisabled",
                "ruleShelved",
                "ruleResumed",
                "ruleDeleted",
                "memberInvited",
                "memberJoined",
                "memberLeft",
                "memberRemoved",
                "ownershipTransferred",
                name="historyentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column("command_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_history_entries_channel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_history_entries_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_entries")),
    )
    op.create_index(
        op.f("ix_history_entries_channel_id_created_at_id"),
        "history_entries",
        ["channel_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_history_entries_device_id_created_at_id"),
        "history_entries",
        ["device_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "ir_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("slot", sa.Enum("on", "off", "toggle", name="irslot", native_enum=False, length=32), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("learned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"], ["channels.id"], name=op.f("fk_ir_codes_channel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ir_codes")),
        sa.UniqueConstraint("channel_id", "slot", name=op.f("uq_ir_codes_channel_id_slot")),
    )
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("rule", "deviceOffline", "sensorFault", name="alarmkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum("above", "below", "on", "off", name="alarmcondition", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("hold_sec", sa.Integer(), nullable=False),
        sa.Column("repeat_min", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trigger_value", sa.Double(), nullable=True),
        sa.Column("peak_value", sa.Double(), nullable=True),
        sa.Column("next_repeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "clear_reason",
            sa.Enum(
                "normal",
                "ruleChanged",
                "ruleDisabled",
                "ruleShelved",
                "ruleDeleted",
                name="alarmclearreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cleared_by", sa.Uuid(), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["channel_id"], ["channels.id"], name=op.f("fk_alarms_channel_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_alarms_device_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["rule_id"], ["alarm_rules.id"], name=op.f("fk_alarms_rule_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarms")),
    )
    op.create_index(
        "ix_alarms_active", "alarms", ["device_id"], unique=False, postgresql_where=sa.text("cleared_at IS NULL")
    )
    op.create_index(op.f("ix_alarms_channel_id"), "alarms", ["channel_id"], unique=False)
    op.create_index(
        op.f("ix_alarms_device_id_started_at_id"), "alarms", ["device_id", "started_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_alarms_next_repeat_at"),
        "alarms",
        ["next_repeat_at"],
        unique=False,
        postgresql_where=sa.text("next_repeat_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_alarms_rule_id"), "alarms", ["rule_id"], unique=False)
    op.create_index(
        "uq_alarms_active_device_offline",
        "alarms",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("cleared_at IS NULL AND kind = 'deviceOffline'"),
    )
    op.create_index(
        "uq_alarms_active_rule", "alarms", ["rule_id"], unique=True, postgresql_where=sa.text("cleared_at IS NULL")
    )
    op.create_index(
        "uq_alarms_active_sensor_fault",
        "alarms",
        ["channel_id"],
        unique=True,
        postgresql_where=sa.text("cleared_at IS NULL AND kind = 'sensorFault'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("alarm_id", sa.Uuid(), nullable=True),
        sa.Column("is_repeat", sa.Boolean(), nullable=False),
        sa.Column(
            "medium", sa.Enum("push", "email", name="notificationmedium", native_enum=False, length=32), nullable=False
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "platform", sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32), nullable=True
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_notifications_alarm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_alarm_id"), "notifications", ["alarm_id"], unique=False)
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False)
    op.create_index(op.f("ix_notifications_lease_id"), "notifications", ["lease_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_medium_next_attempt_at"),
        "notifications",
        ["medium", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_medium_next_attempt_at"),
        table_name="notifications",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_lease_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_alarm_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_alarms_active_sensor_fault",
        table_name="alarms",
        postgresql_where=sa.text("cleared_at IS NULL AND kind = 'sensorFault'"),
    )
    op.drop_index("uq_alarms_active_rule", table_name="alarms", postgresql_where=sa.text("cleared_at IS NULL"))
    op.drop_index(
        "uq_alarms_active_device_offline",
        table_name="alarms",
        postgresql_where=sa.text("cleared_at IS NULL AND kind = 'deviceOffline'"),
    )
    op.drop_index(op.f("ix_alarms_rule_id"), table_name="alarms")
    op.drop_index(
        op.f("ix_alarms_next_repeat_at"), table_name="alarms", postgresql_where=sa.text("next_repeat_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_alarms_device_id_started_at_id"), table_name="alarms")
    op.drop_index(op.f("ix_alarms_channel_id"), table_name="alarms")
    op.drop_index("ix_alarms_active", table_name="alarms", postgresql_where=sa.text("cleared_at IS NULL"))
    op.drop_table("alarms")
    op.drop_table("ir_codes")
    op.drop_index(op.f("ix_history_entries_device_id_created_at_id"), table_name="history_entries")
    op.drop_index(op.f("ix_history_entries_channel_id_created_at_id"), table_name="history_entries")
    op.drop_table("history_entries")
    op.drop_index(op.f("ix_favorite_channels_channel_id"), table_name="favorite_channels")
    op.drop_table("favorite_channels")
    op.drop_index(op.f("ix_commands_expires_at"), table_name="commands", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index(op.f("ix_commands_device_id_status"), table_name="commands")
    op.drop_index(op.f("ix_commands_channel_id_sequence_number"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(
        op.f("ix_alarm_rules_shelved_until"),
        table_name="alarm_rules",
        postgresql_where=sa.text("shelved_until IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_alarm_rules_hold_due_at"),
        table_name="alarm_rules",
        postgresql_where=sa.text("hold_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_alarm_rules_device_id"), table_name="alarm_rules")
    op.drop_index(op.f("ix_alarm_rules_channel_id"), table_name="alarm_rules")
    op.drop_table("alarm_rules")
    op.drop_index(op.f("ix_push_tokens_user_id"), table_name="push_tokens")
    op.drop_index(op.f("ix_push_tokens_auth_token_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_invitations_email"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_exports_user_id"), table_name="exports")
    op.drop_index(
        op.f("ix_exports_next_attempt_at"),
        table_name="exports",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_exports_device_id"), table_name="exports")
    op.drop_table("exports")
    op.drop_index(
        op.f("ix_channels_ir_on_due_at"), table_name="channels", postgresql_where=sa.text("ir_on_due_at IS NOT NULL")
    )
    op.drop_index(
        op.f("ix_channels_fault_due_at"), table_name="channels", postgresql_where=sa.text("fault_due_at IS NOT NULL")
    )
    op.drop_table("channels")
    op.drop_index(op.f("ix_devices_owner_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_is_shared"), table_name="devices", postgresql_where=sa.text("is_shared"))
    op.drop_table("devices")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_table("users")
    op.drop_table("scheduler_heartbeats")
    op.drop_table("readings")
    op.drop_table("rate_limit_counters")
    op.drop_table("one_time_codes")
    op.drop_table("hourly_readings")
    op.drop_table("claim_releases")
