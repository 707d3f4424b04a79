//! Buildings and members, inserted directly so that a test starts at its subject.

use madang_server::{
    accounts::generate_join_code,
    auth::{MembershipStatus, PasswordHasher, Role, sessions::create_session},
};
use sqlx::PgPool;
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::{TestApp, TestClient};

/// Password of every member that [`TestBuilding`] adds.
pub const PASSWORD: &str = "correct horse battery";

static PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();

pub struct TestBuilding {
    pub id: Uuid,
    pub join_code: String,
    pub manager: TestClient,
    pool: PgPool,
}

impl TestApp {
    pub async fn create_building(&self) -> TestBuilding {
        TestBuilding::create(&self.pool, self.anonymous()).await
    }
}

impl TestBuilding {
    /// Creates a building in Asia/Seoul with one manager. Members copy `client`'s address.
    pub async fn create(pool: &PgPool, client: TestClient) -> Self {
        let join_code = generate_join_code();
        let id = sqlx::query_scalar(
            "INSERT INTO buildings (name, join_code) VALUES ('Garam Center', $1) RETURNING id",
        )
        .bind(&join_code)
        .fetch_one(pool)
        .await
        .unwrap();
        let mut building = Self { id, join_code, manager: client, pool: pool.clone() };
        building.manager =
            building.add_member("Manager", Role::Manager, MembershipStatus::Approved).await;
        building
    }

    pub async fn add_tenant(&self, name: &str) -> TestClient {
        self.add_member(name, Role::Tenant, MembershipStatus::Approved).await
    }

    /// Adds a member who is the sole owner of a new unit of `exclusive_area` m².
    pub async fn add_owner(&self, name: &str, exclusive_area: f64) -> TestClient {
        let owner = self.add_member(name, Role::Owner, MembershipStatus::Approved).await;
        sqlx::query(
            "WITH owner AS (
                 INSERT INTO owners (building_id, name, membership_id) VALUES ($1, $2, $3) RETURNING id
             ), unit AS (
                 INSERT INTO units (building_id, number, floor, exclusive_area)
                 SELECT $1, (9001 + count(*))::text, 9, $4::numeric FROM units WHERE building_id = $1 RETURNING id
             )
             INSERT INTO ownerships (building_id, unit_id, owner_id, share_numerator, share_denominator)
             SELECT $1, unit.id, owner.id, 1, 1 FROM unit, owner",
        )
        .bind(self.id)
        .bind(name)
        .bind(owner.membership_id)
        .bind(exclusive_area)
        .execute(&self.pool)
        .await
        .unwrap();
        owner
    }

    pub async fn add_member(&self, name: &str, role: Role, status: MembershipStatus) -> TestClient {
        let password_hash = PASSWORD_HASH
            .get_or_init(async || PasswordHasher::default().hash(PASSWORD).await.unwrap())
            .await;
        let mut client = self.manager.clone();
        client.building_id = self.id;
        client.email = format!("{}@madang.example", Uuid::new_v4().simple());
        (client.membership_id, client.user_id) = sqlx::query_as(
            "WITH account AS (
                 INSERT INTO users (name, email, password_hash, language) VALUES ($1, $2, $3, 'en') RETURNING id
             )
             INSERT INTO memberships (building_id, user_id, role, status)
             SELECT $4, id, $5, $6 FROM account RETURNING id, user_id",
        )
        .bind(name)
        .bind(&client.email)
        .bind(password_hash)
        .bind(self.id)
        .bind(role)
        .bind(status)
        .fetch_one(&self.pool)
        .await
        .unwrap();
        self.create_session(&client).await
    }

    /// Returns the same member on another device.
    pub async fn create_session(&self, member: &TestClient) -> TestClient {
        let token =
            create_session(&mut self.pool.acquire().await.unwrap(), member.user_id).await.unwrap();
        member.with_token(&token.into())
    }
}
